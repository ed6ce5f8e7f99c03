import { convertVectorToRaDec } from '../../sky/vectors'
import { createSolver } from '../../solver/createSolver'
import { locatePixel } from './locatePixel'
import { readFrame } from './readFrame'
import { resolveUserPath } from './resolveUserPath'

const NO_SOLUTION = {
  solved: false,
  raDeg: null,
  decDeg: null,
  rollDeg: null,
  fovDeg: null,
  mirrored: null,
  starsMatched: 0,
  confidence: 0,
  durationMs: 0,
  at: [],
  reason: null,
}

/** Returns the record that `--json` prints. An unreadable file's record also has an `error`. */
export async function solveFile(starIndex, file, { fovDeg, points }) {
  let frame
  try {
    frame = await readFrame(resolveUserPath(file))
  } catch (error) {
    return { file, ...NO_SOLUTION, reason: 'unreadable', error: error.message.split('\n')[0] }
  }

  const result = createSolver(starIndex).solveFrame(frame, { fovDeg })
  const record = { file }
  for (const [key, fallback] of Object.entries(NO_SOLUTION)) record[key] = result[key] ?? fallback
  if (result.solved) {
    record.at = points.map((point) => convertVectorToRaDec(locatePixel(result, point)))
  }
  return record
}
