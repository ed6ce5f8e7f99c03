// The solver needs about this many columns; more only cost time.
const PREFERRED_WIDTH = 1280
const MIN_WIDTH = 960
const MAX_WIDTH = 2048
// Phone sensors are 4:3, so any other shape is a crop.
const SENSOR_ASPECT_RATIO = 4 / 3
const ASPECT_RATIO_TOLERANCE = 0.02
// No preset exposes for longer.
const LONGEST_USEFUL_EXPOSURE_MS = 1000

/** Lower is better, and an earlier cost outranks every later one. */
function listCosts({ width, height, maxExposureMs }) {
  return [
    width >= MIN_WIDTH && width <= MAX_WIDTH ? 0 : 1,
    Math.abs(width / height - SENSOR_ASPECT_RATIO) <= ASPECT_RATIO_TOLERANCE ? 0 : 1,
    -Math.min(maxExposureMs, LONGEST_USEFUL_EXPOSURE_MS),
    Math.abs(width - PREFERRED_WIDTH),
  ]
}

function compareFormats(first, second) {
  const secondCosts = listCosts(second)
  const differences = listCosts(first).map((cost, index) => cost - secondCosts[index])
  return differences.find((difference) => difference !== 0) ?? 0
}

/** Chooses the stream format. It does not depend on the preset, so presets share an alignment. */
export function selectFormat(formats) {
  return [...formats].sort(compareFormats)[0]
}
