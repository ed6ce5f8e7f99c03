import * as fc from 'fast-check'
import { mat3, vec3 } from 'gl-matrix'
import { addEvidence, createEvidence, fitAxes, IDENTITY_AXES } from '../../guidance/gyroAxes'
import { createGyroCalibration } from '../../guidance/gyroCalibration'
import { createGyroHistory, getTotalSeconds, integrateSteps } from '../../guidance/gyroHistory'
import { getSolveErrorDeg } from '../../guidance/stillness'
import { convertQuaternionToTurn } from '../../guidance/turns'
import { anyAngleDeg, anyAttitude } from './arbitraries'

const NO_BIAS = [0, 0, 0]
const anyRate = fc.tuple(anyAngleDeg(-50, 50), anyAngleDeg(-50, 50), anyAngleDeg(-50, 50))

describe('the history', () => {
  function createHistory(timesMs) {
    const history = createGyroHistory()
    for (const monotonicMs of timesMs) history.addSample({ x: 1, y: 0, z: 0, monotonicMs })
    return history
  }

  test('covers any span exactly, with uneven, repeated or late samples', () => {
    const anyTimeMs = fc.integer({ min: 0, max: 400 })
    fc.assert(
      fc.property(fc.array(anyTimeMs), anyTimeMs, anyTimeMs, (timesMs, firstMs, secondMs) => {
        const history = createHistory([0, ...timesMs, 400])
        const steps = history.listSteps(Math.min(firstMs, secondMs), Math.max(firstMs, secondMs))
        expect(1000 * getTotalSeconds(steps)).toBeCloseTo(Math.abs(secondMs - firstMs), 6)
      })
    )
  })

  test('gives nothing for a span with a gap', () => {
    expect(createHistory([0, 100, 700, 800]).listSteps(50, 750)).toBeNull()
  })

  test('integrates a constant rate, less its bias, to that turn', () => {
    fc.assert(
      fc.property(anyRate, anyRate, (trueRate, biasRate) => {
        const steps = Array(50).fill({ rate: vec3.add([], trueRate, biasRate), seconds: 0.02 })
        const turn = convertQuaternionToTurn(integrateSteps(steps, biasRate, IDENTITY_AXES))
        expect(vec3.distance(turn, trueRate)).toBeCloseTo(0, 8)
      })
    )
  })
})

describe('the fit of the axes', () => {
  const TWO_PUSHES = [
    [30, 0, 0],
    [10, 25, 0],
  ]

  function addPushes(evidence, deviceTurns, attitude) {
    return deviceTurns.reduce((sum, deviceTurn) => {
      const cameraTurn = vec3.transformQuat([], deviceTurn, attitude)
      return addEvidence(sum, { deviceTurn, cameraTurn, errorDeg: 0.05 })
    }, evidence)
  }

  function getFitError(evidence, attitude) {
    return mat3.frob(mat3.subtract([], fitAxes(evidence).axes, mat3.fromQuat([], attitude)))
  }

  test('recovers any mounting from pushes about two axes', () => {
    fc.assert(
      fc.property(anyAttitude, (attitude) => {
        const evidence = addPushes(createEvidence(null), TWO_PUSHES, attitude)
        expect(getFitError(evidence, attitude)).toBeCloseTo(0, 6)
      })
    )
  })

  test('gives nothing from pushes about one axis', () => {
    fc.assert(
      fc.property(anyAttitude, anyRate, (attitude, deviceTurn) => {
        const deviceTurns = [deviceTurn, vec3.negate([], deviceTurn)]
        expect(fitAxes(addPushes(createEvidence(null), deviceTurns, attitude))).toBeNull()
      })
    )
  })

  test('drops what it knew once the mirror is moved', () => {
    const movedAttitude = [0.5, 0.5, 0.5, 0.5]
    const earlierEvidence = addPushes(createEvidence(null), TWO_PUSHES, [0, 0, 0, 1])
    const evidence = addPushes(earlierEvidence, TWO_PUSHES, movedAttitude)
    expect(getFitError(evidence, movedAttitude)).toBeCloseTo(0, 6)
  })
})

test.each([
  ['the system recalibrates the sensor', 1, 0],
  ['the phone has cooled for ten minutes with the camera off', 600, 0.56],
])('the bias follows at once when %s', (_, pauseSeconds, newRate) => {
  const calibration = createGyroCalibration()
  for (let second = -60; second <= 0; second++) {
    calibration.measureBias([0.5, 0, 0], 0.02, 1000 * second)
  }
  calibration.measureBias([newRate, 0, 0], 0.02, 1000 * pauseSeconds)
  expect(calibration.getBias().rate[0]).toBeCloseTo(newRate, 2)
})

describe('the error of a solve', () => {
  /** One second, of which the first `movingStepCount` hundredths turn by `turnDeg` in all. */
  function getErrorDeg(turnDeg, movingStepCount) {
    const steps = Array.from({ length: 100 }, (_, index) => ({
      rate: [index < movingStepCount ? (100 * turnDeg) / movingStepCount : 0, 0, 0],
      seconds: 0.01,
    }))
    return getSolveErrorDeg(steps, NO_BIAS)
  }

  test('is small when the tube moved evenly', () => {
    expect(getErrorDeg(0.3, 100)).toBeLessThan(0.04)
  })

  test('is small when the tube rested for most of the exposure', () => {
    expect(getErrorDeg(5, 30)).toBeLessThan(0.05)
  })

  test('covers the way from mid-exposure to a shorter rest', () => {
    // At mid-exposure, 2° of the 7° are still to come.
    expect(getErrorDeg(7, 70)).toBeCloseTo(2, 0)
  })
})
