import { Rotation_ECL_EQJ } from 'astronomy-engine'
import { quat } from 'gl-matrix'

/** Converts an astronomy-engine RotationMatrix, which like gl-matrix stores columns first. */
export function convertRotationToQuaternion({ rot }) {
  return quat.normalize([], quat.fromMat3([], rot.flat()))
}

export const ECLIPTIC_TO_J2000 = convertRotationToQuaternion(Rotation_ECL_EQJ())
