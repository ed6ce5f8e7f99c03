import { clampToRange } from '../utils/numbers'

/** The manual presets, most sensitive first. The Auto preset leaves exposure to the phone. */
export const MANUAL_PRESETS = {
  darkSite: { exposureMs: 1000, iso: 3200 },
  suburb: { exposureMs: 1000, iso: 1600 },
  city: { exposureMs: 1000, iso: 400 },
}

// Each stacked frame costs one pass over its pixels on the JavaScript thread.
const MAX_STACK_COUNT = 8

/**
 * Fits a manual preset to the camera's ranges. Returns `{ exposureMs, iso, stackCount }`:
 * where the camera caps exposure, `stackCount` short frames stand for one long one.
 */
export function planExposure(presetName, { exposureRangeMs, isoRange }) {
  const preset = MANUAL_PRESETS[presetName]
  const exposureMs = clampToRange(preset.exposureMs, exposureRangeMs.min, exposureRangeMs.max)
  const exposureRatio = preset.exposureMs / exposureMs

  return {
    exposureMs,
    // More gain keeps a short frame's faint stars above the 8-bit quantization step.
    iso: Math.round(clampToRange(preset.iso * exposureRatio, isoRange.min, isoRange.max)),
    stackCount: clampToRange(Math.round(exposureRatio), 1, MAX_STACK_COUNT),
  }
}
