const DECIMAL_PATTERN = /^(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i

/** Parses an INDI number, decimal (`-1e-7`) or sexagesimal (`-0:30`, `5 30 00`). NaN if invalid. */
export function parseIndiNumber(text) {
  const trimmedText = text.trim()
  const parts = trimmedText.replace(/^[+-]/, '').split(/[:;]| +/)
  if (parts.length > 3 || !parts.every((part) => DECIMAL_PATTERN.test(part))) return NaN

  const [whole, minutes = 0, seconds = 0] = parts.map(Number)
  if (minutes >= 60 || seconds >= 60) return NaN
  const magnitude = whole + minutes / 60 + seconds / 3600
  return trimmedText.startsWith('-') ? -magnitude : magnitude
}
