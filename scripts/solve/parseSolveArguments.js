import { parseArgs } from 'node:util'
import { parseDecimal } from '../../utils/parseNumber'

export const USAGE = `Usage: npm run -s solve -- [--json] [--fov DEG] [--at X,Y]... FILE...

Plate solves each JPEG or PNG file from scratch. Times leave out decoding, and
half a second of untimed solves of the first file in which Node compiles the solver.

  --json     print one JSON object for each file
  --fov DEG  rough horizontal field of view; without it the solve is blind
  --at X,Y   also print the sky position of this pixel; may be repeated

Exit code: 0 if every file was read, solved or not; 1 if one was not; 2 for bad arguments.`

const OPTIONS = {
  json: { type: 'boolean', default: false },
  fov: { type: 'string' },
  at: { type: 'string', multiple: true, default: [] },
  help: { type: 'boolean', short: 'h', default: false },
}

/** Returns `{isHelp, isJson, fovDeg, points, files}`. Throws an Error that names a bad argument. */
export function parseSolveArguments(args) {
  const { values, positionals } = parseArgs({
    args: attachNegativeValues(args),
    options: OPTIONS,
    allowPositionals: true,
  })
  if (positionals.length === 0 && !values.help) throw new Error('At least one FILE is required')
  return {
    isHelp: values.help,
    isJson: values.json,
    fovDeg: values.fov === undefined ? undefined : parseFovDeg(values.fov),
    points: values.at.map(parsePoint),
    files: positionals,
  }
}

// parseArgs takes a negative value only in the form --at=-0.5,10.
function attachNegativeValues(args) {
  const attached = []
  for (const arg of args) {
    const isNegativeValue = /^-[\d.]/.test(arg) && ['--at', '--fov'].includes(attached.at(-1))
    attached.push(isNegativeValue ? `${attached.pop()}=${arg}` : arg)
  }
  return attached
}

function parseFovDeg(text) {
  const { value } = parseDecimal(text.replace(/°$/, ''))
  if (value > 0 && value < 180) return value
  throw new Error(`--fov must be a number of degrees between 0 and 180, not "${text}"`)
}

function parsePoint(text) {
  const coordinates = text.split(',').map((part) => parseDecimal(part).value)
  if (coordinates.length !== 2 || coordinates.includes(undefined)) {
    throw new Error(`--at must be two pixel coordinates, such as 640,480.5, not "${text}"`)
  }
  return { x: coordinates[0], y: coordinates[1] }
}
