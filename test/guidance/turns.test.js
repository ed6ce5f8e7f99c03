import * as fc from 'fast-check'
import { quat, vec3 } from 'gl-matrix'
import { applyTurn, getGroundTurn, getTurnBetween } from '../../guidance/turns'
import { createObserverFrame } from '../../sky/observerFrame'
import { anyAngleDeg, anyAttitude } from './arbitraries'

test('the turn between two attitudes leads from the first to the second', () => {
  fc.assert(
    fc.property(anyAttitude, anyAttitude, (first, second) => {
      const reached = applyTurn(first, getTurnBetween(first, second))
      expect(Math.abs(quat.dot(reached, second))).toBeCloseTo(1, 12)
    })
  )
})

test('a turn takes the shorter way', () => {
  fc.assert(
    fc.property(anyAttitude, anyAttitude, (first, second) => {
      expect(vec3.length(getTurnBetween(first, second))).toBeLessThan(180 + 1e-9)
    })
  )
})

test('a camera fixed to the ground for a minute turns against it by under 5″, at any latitude', () => {
  function getPose(horizontalAttitude, latitude, monotonicMs) {
    const frame = createObserverFrame({ latitude, longitude: 7 }, Date.UTC(2027, 0) + monotonicMs)
    const horizontalToJ2000 = quat.conjugate([], frame.j2000ToHorizontal)
    return { attitude: quat.multiply([], horizontalToJ2000, horizontalAttitude), monotonicMs }
  }

  fc.assert(
    fc.property(anyAttitude, anyAngleDeg(-90, 90), (attitude, latitude) => {
      const turn = getGroundTurn(
        getPose(attitude, latitude, 0),
        getPose(attitude, latitude, 60_000)
      )
      expect(3600 * vec3.length(turn)).toBeLessThan(5)
    })
  )
})
