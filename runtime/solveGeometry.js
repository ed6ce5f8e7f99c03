import { quat, vec3 } from 'gl-matrix'
import { applyRefraction } from '../sky/refraction'
import { getTargetRaDec } from '../sky/targetPosition'
import { convertRaDecToVector } from '../sky/vectors'
import { convertCameraVectorToPixel } from '../solver/lens'

/** Maps the sky into the camera of one solve. With no location, refraction is left out. */
export function createSolveGeometry({ attitude, lens, timeMs }, observer) {
  const frame = observer.getObserverFrame(timeMs)
  const j2000ToCamera = quat.conjugate([], attitude)

  /** Returns `{ cameraVector, pixel }`, where `pixel` is null outside the picture. */
  function projectVector(vector) {
    const apparentVector = frame ? applyRefraction(vector, frame.zenith) : vector
    const cameraVector = vec3.transformQuat([], apparentVector, j2000ToCamera)
    const pixel = convertCameraVectorToPixel(lens, cameraVector)
    const isInPicture =
      pixel && pixel.x >= 0 && pixel.y >= 0 && pixel.x < lens.width && pixel.y < lens.height
    return { cameraVector, pixel: isInPicture ? pixel : null }
  }

  function getVector(target) {
    return convertRaDecToVector(getTargetRaDec(target, observer.getSite(), timeMs))
  }

  return { frame, projectVector, getVector }
}
