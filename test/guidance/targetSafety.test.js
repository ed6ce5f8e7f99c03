import { getTargetRefusal } from '../../guidance/targetSafety'
import { convertAltAzToVector } from '../../sky/vectors'

// In this frame, J2000 and airless horizontal vectors are the same.
const FRAME = { zenith: [0, 0, 1], j2000ToHorizontal: [0, 0, 0, 1] }

test.each([
  [39.9, 10, 'nearSun'],
  [40.1, 10, null],
  [10, -0.9, 'nearSun'],
  [10, -1.1, null],
  // Refraction lifts the first of these above the horizon.
  [-0.4, -40, null],
  [-0.7, -40, 'belowHorizon'],
])(
  'the refusal at altitude %d°, with the Sun below it at %d°, is %s',
  (targetAltitudeDeg, sunAltitudeDeg, expectedRefusal) => {
    const getVector = (altitudeDeg) => convertAltAzToVector({ altitudeDeg, azimuthDeg: 270 })
    const refusal = getTargetRefusal(getVector(targetAltitudeDeg), getVector(sunAltitudeDeg), FRAME)
    expect(refusal).toBe(expectedRefusal)
  }
)
