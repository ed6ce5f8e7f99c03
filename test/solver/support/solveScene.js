import { locatePixel } from '../../../scripts/solve/locatePixel'
import { readStarIndex } from '../../../scripts/starIndex/starIndexFile'
import { convertRaDecToVector, getSeparationDeg } from '../../../sky/vectors'
import { createSolver } from '../../../solver/createSolver'
import { renderField } from './renderField'

export const starIndex = readStarIndex()

/** Solves from scratch, with no time limit, so that the machine's speed cannot matter. */
export function solveFrame(frame, options, index = starIndex) {
  return createSolver(index).solveFrame(frame, { timeLimitMs: Infinity, ...options })
}

/** Returns how far `result` puts the pixel of `point` from its true `{raDeg, decDeg}`. */
export function getPointErrorDeg(result, point) {
  return getSeparationDeg(locatePixel(result, point), convertRaDecToVector(point))
}

/** Renders and solves a scene. Adds the center's `errorDeg` to the result, Infinity if unsolved. */
export function solveScene(scene, options, index) {
  const { frame, locateRay } = renderField(scene)
  const result = solveFrame(frame, options, index)
  const errorDeg = result.solved ? getPointErrorDeg(result, locateRay()) : Infinity
  return { ...result, errorDeg, locateRay }
}
