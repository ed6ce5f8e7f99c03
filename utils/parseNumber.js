import { normalizeText } from './normalizeText'

const DECIMAL_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i
const SPACE_GROUPED_PATTERN = /^[+-]?\d{1,3}(\s\d{3})+([.,]\d*)?$/
const COMMA_GROUPED_PATTERN = /^[+-]?\d{1,3}(,\d{3})+\.\d*$/
const DOT_GROUPED_PATTERN = /^[+-]?\d{1,3}(\.\d{3})+,\d+$/
const GROUPED_INTEGER_PATTERN = /^[+-]?[1-9]\d{0,2}([.,'’]\d{3})+$/

function removeGrouping(text) {
  if (SPACE_GROUPED_PATTERN.test(text)) return text.replace(/\s/g, '')
  if (DOT_GROUPED_PATTERN.test(text)) return text.replace(/\./g, '')
  return COMMA_GROUPED_PATTERN.test(text) ? text.replace(/,/g, '') : text
}

/** Parses a number as programs write it, with no decimal comma. Returns undefined if invalid. */
export function parsePlainDecimal(text) {
  return DECIMAL_PATTERN.test(text) ? Number(text) : undefined
}

/** Parses a number with a decimal point or a decimal comma. Returns `{ value }` or `{ error }`. */
export function parseDecimal(text) {
  const normalized = removeGrouping(normalizeText(text)).replace(',', '.')
  if (normalized === '') return { error: 'required' }
  const value = parsePlainDecimal(normalized)
  return Number.isFinite(value) ? { value } : { error: 'notNumber' }
}

/** Parses a whole number, in which `1,200` and `1.200` can only mean 1200. */
export function parseInteger(text) {
  const normalized = normalizeText(text)
  const result = parseDecimal(
    GROUPED_INTEGER_PATTERN.test(normalized) ? normalized.replace(/[.,'’]/g, '') : normalized
  )
  return result.error || Number.isInteger(result.value) ? result : { error: 'notInteger' }
}
