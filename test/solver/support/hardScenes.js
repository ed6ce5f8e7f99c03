import { createRandom } from '../../../dev/simulator/random'
import { DEGREES_PER_RADIAN } from '../../../sky/angles'

const FRAME_SIZES = [
  { width: 1280, height: 960 },
  { width: 960, height: 1280 },
  { width: 1280, height: 720 },
  { width: 640, height: 480 },
]

function createDraws(seed) {
  const { drawUniform } = createRandom(seed)
  const drawBetween = (min, max) => min + (max - min) * drawUniform()
  const drawLogBetween = (min, max) => min * (max / min) ** drawUniform()
  const drawSometimes = (probability, min, max) =>
    drawUniform() < probability ? drawLogBetween(min, max) : 0
  return { drawBetween, drawLogBetween, drawSometimes }
}

/** A scene for `renderField`: any field and lens, few stars, and several defects at once. */
export function createHardScene(seed) {
  const { drawBetween, drawLogBetween, drawSometimes } = createDraws(-seed)
  return {
    seed,
    ...FRAME_SIZES[seed % FRAME_SIZES.length],
    raDeg: drawBetween(0, 360),
    decDeg: Math.asin(drawBetween(-1, 1)) * DEGREES_PER_RADIAN,
    rollDeg: drawBetween(0, 360),
    fovDeg: drawBetween(10, 90),
    distortion: drawBetween(-0.02, 0.03),
    mirrored: drawBetween(0, 1) < 0.5,
    starCount: Math.round(drawLogBetween(8, 150)),
    faintestFlux: drawLogBetween(150, 1000),
    starSigmaPx: drawLogBetween(0.7, 3),
    backgroundLevel: drawLogBetween(5, 180),
    noiseLevel: drawLogBetween(1, 6),
    trailLengthPx: drawSometimes(0.25, 3, 15),
    falseStarCount: Math.round(drawSometimes(0.6, 1, 12)),
    hotPixelCount: Math.round(drawSometimes(0.3, 5, 300)),
    foliageFraction: drawSometimes(0.4, 0.1, 0.7),
    moonHaloPx: drawSometimes(0.2, 5, 60),
    cloudFraction: drawSometimes(0.15, 0.1, 0.6),
    lampCount: Math.round(drawSometimes(0.15, 3, 100)),
  }
}

/** A scene of points that look like stars and lie at random. */
export function createRandomPointScene(seed) {
  const { drawBetween, drawLogBetween, drawSometimes } = createDraws(-seed)
  return {
    seed,
    // The solver's tolerances are relative to the frame, and small frames render faster.
    width: 640,
    height: 480,
    fovDeg: drawBetween(10, 90),
    starCount: 0,
    falseStarCount: Math.round(drawLogBetween(8, 120)),
    foliageFraction: drawSometimes(0.1, 0.1, 0.7),
  }
}
