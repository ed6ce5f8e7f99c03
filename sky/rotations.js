import { quat } from 'gl-matrix'

/** Converts an astronomy-engine RotationMatrix, which like gl-matrix stores columns first. */
export function convertRotationToQuaternion({ rot }) {
  return quat.normalize([], quat.fromMat3([], rot.flat()))
}
