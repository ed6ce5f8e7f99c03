import * as fc from 'fast-check'
import i18n from '../../localization/i18n'
import { createNameField, createNumberField, createParsedField } from '../../utils/formFields'
import { parseLatitude } from '../../utils/parseCoordinates'
import { parseDecimal } from '../../utils/parseNumber'

const { t } = i18n
const focalLengthField = createNumberField(t, { min: 100, max: 5000, isInteger: true, unit: 'mm' })

function getMessage(field, text) {
  return field.safeParse(text).error.issues[0].message
}

test.each([
  ['48,85', 48.85],
  ['−1.5', -1.5],
  [' + .5 ', 0.5],
  ['1 200,5', 1200.5],
  ['1,200.5', 1200.5],
  ['6.5E-01', 0.65],
  ['1.200,5', 1200.5],
  ['\u200e52.5', 52.5],
  ['５２．５', 52.5],
  ['٥٢٫٥', 52.5],
  ['۵۲٫۵', 52.5],
])('parseDecimal reads "%s"', (text, value) => {
  expect(parseDecimal(text)).toEqual({ value })
})

test.each(['abc', '1.2.3', '1 2', '0x10', 'Infinity', '1e999', '-'])(
  'parseDecimal refuses "%s"',
  (text) => {
    expect(parseDecimal(text)).toEqual({ error: 'notNumber' })
  }
)

test('parseDecimal reads any number that JavaScript prints', () => {
  fc.assert(
    fc.property(fc.double({ noNaN: true, noDefaultInfinity: true }), (number) => {
      expect(parseDecimal(String(number)).value === number).toBe(true)
    })
  )
})

test.each([
  '1200',
  ' 1200 MM',
  '1200mm',
  '1,200',
  '1.200',
  '1 200',
  '1200.0',
  '1200 millimetres',
  '1200 mm.',
])('an integer field reads "%s" as 1200', (text) => {
  expect(focalLengthField.parse(text)).toBe(1200)
})

test.each([
  ['50', 'Enter a value from 100 to 5000 mm.'],
  ['650.5', 'Enter a whole number.'],
  ['120 cm', 'Enter a number in mm.'],
  ['48"', 'Enter a number in mm.'],
  ['', 'Enter a value.'],
])('an integer field refuses "%s" with "%s"', (text, expectedMessage) => {
  expect(getMessage(focalLengthField, text)).toBe(expectedMessage)
})

test.each(['52,5′', "52.5'", '52.5 arcmin', '52.5 arc minutes', '52.5‘'])(
  'an arcminute field reads "%s"',
  (text) => {
    expect(createNumberField(t, { min: 5, max: 180, unit: '′' }).parse(text)).toBe(52.5)
  }
)

test('an arcminute field names its unit when given degrees', () => {
  const field = createNumberField(t, { min: 5, max: 180, unit: '′' })
  expect(getMessage(field, '1.5°')).toBe('Enter a number in arcminutes.')
})

test('an optional field reads blank text as null', () => {
  expect(createParsedField(t, parseLatitude, { isOptional: true }).parse(' ')).toBeNull()
})

test('a parsed field refuses very long text before parsing it', () => {
  expect(getMessage(focalLengthField, '1'.repeat(1e6))).toBe('Use at most 400 characters.')
})

test('a name field refuses a name of only spaces', () => {
  expect(getMessage(createNameField(t, 40), '  ')).toBe('Enter a name.')
})
