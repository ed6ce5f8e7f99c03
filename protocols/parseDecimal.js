const DECIMAL_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i

/** Parses a number as programs write it, with no decimal comma. Returns undefined if invalid. */
export function parseDecimal(text) {
  return DECIMAL_PATTERN.test(text) ? Number(text) : undefined
}
