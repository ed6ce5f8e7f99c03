import { convertVectorToRaDec } from '../../sky/vectors'
import { createSolver } from '../../solver/createSolver'
import { locatePixel } from './locatePixel'
import { readFrame } from './readFrame'
import { resolveUserPath } from './resolveUserPath'

// V8 needs about this long to compile the solver, and runs it ten times slower until then.
const WARM_UP_MS = 500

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

let isWarm = false

/**
 * Returns `{record, warnings}`. The record is what `--json` prints; an unreadable file's also has
 * an `error`.
 */
export async function solveFile(starIndex, file, { fovDeg, points }) {
  let frame
  try {
    frame = await readFrame(resolveUserPath(file))
  } catch (error) {
    const [message] = error.message.split('\n')
    return { record: { file, ...NO_SOLUTION, reason: 'unreadable', error: message }, warnings: [] }
  }

  const solveFromScratch = () => createSolver(starIndex).solveFrame(frame, { fovDeg })
  if (!isWarm) warmUpSolver(solveFromScratch)
  const result = solveFromScratch()
  const record = { file }
  for (const [key, fallback] of Object.entries(NO_SOLUTION)) record[key] = result[key] ?? fallback
  if (result.solved) {
    record.at = points.map((point) => convertVectorToRaDec(locatePixel(result, point)))
  }
  return { record, warnings: listPointWarnings(points, frame) }
}

// The usual cause is a viewer that applied the EXIF orientation.
function listPointWarnings(points, { width, height }) {
  return points
    .filter(({ x, y }) => x < -0.5 || y < -0.5 || x > width - 0.5 || y > height - 0.5)
    .map(
      ({ x, y }) =>
        `pixel ${x},${y} is outside the ${width}×${height} frame, so its position is extrapolated`
    )
}

// Without it, a file's `durationMs` would depend on its position in the list.
function warmUpSolver(solveFromScratch) {
  const endMs = performance.now() + WARM_UP_MS
  while (performance.now() < endMs) solveFromScratch()
  isWarm = true
}
