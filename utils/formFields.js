import { z } from 'zod'
import { normalizeText } from './normalizeText'
import { parseDecimal, parseInteger } from './parseNumber'

// Bounds the work that pasted text can cause in a parser.
const MAX_TEXT_LENGTH = 400
// For each unit's symbol, its name in messages and the ways of typing it after a number.
const UNITS = {
  '′': { name: 'arcminutes', pattern: /([′'’‘´]|(arc ?)?min(ute)?s?)\.?$/i },
  '°': { name: 'degrees', pattern: /([°º˚]|deg(ree)?s?)\.?$/i },
  au: { name: 'au', pattern: /a\.?u\.?$/i },
  ft: { name: 'feet', pattern: /(ft|feet)\.?$/i },
  m: { name: 'meters', pattern: /(m|met(er|re)s?)\.?$/i },
  mm: { name: 'millimeters', pattern: /(mm|millimet(er|re)s?)\.?$/i },
}

/**
 * Returns a zod field that turns typed text into the value of `parseText`, which returns
 * `{ value }` or `{ error, ...interpolation values }`. With `isOptional`, blank text gives null.
 */
export function createParsedField(t, parseText, { isOptional = false } = {}) {
  const textSchema = z
    .string()
    .max(MAX_TEXT_LENGTH, t('forms.tooLong', { maxLength: MAX_TEXT_LENGTH }))

  return textSchema.transform((text, context) => {
    if (isOptional && text.trim() === '') return null
    const { value, error, ...messageValues } = parseText(text)
    if (!error) return value
    context.addIssue({ code: 'custom', message: t(`forms.${error}`, messageValues) })
    return z.NEVER
  })
}

/** Returns a zod field for a number from `min` to `max`, which may be typed with its `unit`. */
export function createNumberField(t, { min, max, isInteger = false, unit = '', isOptional }) {
  // A symbol such as ° touches its number; a word such as mm does not.
  const unitSuffix = /^[a-z]/i.test(unit) ? ` ${unit}` : unit

  function parseText(text) {
    const numberText = unit ? normalizeText(text).replace(UNITS[unit].pattern, '') : text
    const result = isInteger ? parseInteger(numberText) : parseDecimal(numberText)
    if (unit && result.error === 'notNumber') {
      return { error: 'notNumberInUnit', unitName: t(`forms.units.${UNITS[unit].name}`) }
    }
    const isOutOfRange = result.value < min || result.value > max
    return isOutOfRange ? { error: 'numberRange', min, max, unit: unitSuffix } : result
  }

  return createParsedField(t, parseText, { isOptional })
}

/** Returns a zod field for a trimmed name of 1 to `maxLength` characters. */
export function createNameField(t, maxLength) {
  return z
    .string()
    .trim()
    .min(1, t('forms.nameRequired'))
    .max(maxLength, t('forms.tooLong', { maxLength }))
}
