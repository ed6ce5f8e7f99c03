import { parsePlainDecimal } from '../../utils/parseNumber'
import { sumSexagesimal } from '../../utils/sexagesimal'

/** Parses an INDI number, decimal (`-1e-7`) or sexagesimal (`-0:30`, `5 30 00`). NaN if invalid. */
export function parseIndiNumber(text) {
  const trimmedText = text.trim()
  const parts = trimmedText
    .replace(/^[+-]/, '')
    .split(/[:;]| +/)
    .map(parsePlainDecimal)
  if (parts.length > 3 || !parts.every((part) => part >= 0)) return NaN

  const [whole, minutes = 0, seconds = 0] = parts
  if (minutes >= 60 || seconds >= 60) return NaN
  const magnitude = sumSexagesimal(whole, minutes, seconds)
  return trimmedText.startsWith('-') ? -magnitude : magnitude
}
