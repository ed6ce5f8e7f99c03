import { MANUAL_PRESETS } from './exposurePlan'

// Sky levels, of 255. Above the first, faint stars clip; below the second, they round to zero.
const WASHED_OUT_LEVEL = 170
const UNDEREXPOSED_LEVEL = 20
// The solver aims for at least this many detections.
const AMPLE_STAR_COUNT = 15

const PRESET_NAMES = Object.keys(MANUAL_PRESETS)

function getAdjacentPreset(presetName, step) {
  if (!PRESET_NAMES.includes(presetName)) return null
  return PRESET_NAMES[PRESET_NAMES.indexOf(presetName) + step] ?? null
}

/**
 * Judges the picture behind a solve `result`. Returns null or `{ problem, suggestedPreset }`,
 * where `suggestedPreset` is null when no other preset would help.
 */
export function getExposureAdvice({ reason, image }, presetName) {
  if (reason === 'skyTooBright' || image.backgroundLevel > WASHED_OUT_LEVEL) {
    return { problem: 'tooBright', suggestedPreset: getAdjacentPreset(presetName, 1) }
  }
  if (reason === 'outOfFocus') return { problem: 'outOfFocus', suggestedPreset: null }
  if (image.backgroundLevel < UNDEREXPOSED_LEVEL && image.starCount < AMPLE_STAR_COUNT) {
    return { problem: 'tooDark', suggestedPreset: getAdjacentPreset(presetName, -1) }
  }
  return null
}
