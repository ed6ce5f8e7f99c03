import i18n from '../../localization/i18n'
import {
  createLocationFormSchema,
  getLocationFormValues,
  isLongitudeMirrored,
} from '../../utils/locationForm'

function parseForm(fields, lengthUnit = 'meters') {
  const values = { latitude: '45', longitude: '7', elevation: '', ...fields }
  return createLocationFormSchema(i18n.t, lengthUnit).safeParse(values)
}

test.each([
  [{ latitude: "48°51'N" }, { latitude: 48.85 }],
  [{ latitude: ' 33,5 s ' }, { latitude: -33.5 }],
  [{ longitude: '2.35 W' }, { longitude: -2.35 }],
  [{ longitude: '74 30w' }, { longitude: -74.5 }],
  [{ elevation: '' }, { elevationM: 0 }],
  [{ elevation: '1,200 M' }, { elevationM: 1200 }],
  [{ elevation: '−28' }, { elevationM: -28 }],
])('%j is saved as %j', (fields, expected) => {
  expect(parseForm(fields).data).toMatchObject(expected)
})

test.each([
  [{ latitude: '91' }, 'Latitude runs from'],
  [{ latitude: '2.35 W' }, 'Enter latitude like'],
  [{ longitude: '-74 W' }, 'a sign or a compass letter, not both'],
  [{ longitude: '2 75' }, 'Minutes must be less than 60'],
  [{ elevation: '30000' }, 'from -500 to 9000 m'],
])('%j is refused with "%s"', (fields, message) => {
  expect(parseForm(fields).error.issues).toMatchObject([
    { path: Object.keys(fields), message: expect.stringContaining(message) },
  ])
})

test('a site that is shown in feet is saved unchanged', () => {
  const site = { latitude: -31.2733, longitude: 149.0617, elevationM: 1165 }
  expect(parseForm(getLocationFormValues(site, 'feet'), 'feet').data).toEqual(site)
})

test.each([
  ['New York without its sign', 74, -5, true],
  ['Sydney with a sign', -151.2, 10, true],
  ['New York in summer', -74, -4, false],
  ['Vigo in summer', -8.7, 2, false],
  ['Kashgar on Beijing time', 76, 8, false],
  ['Samoa, across the date line', -171.8, 13, false],
  ['Adak in summer', -176.6, -9, false],
  ['Chile on a phone set to UTC', -70.7, 0, false],
])('isLongitudeMirrored for %s', (_name, longitudeDeg, utcOffsetHours, expected) => {
  expect(isLongitudeMirrored(longitudeDeg, utcOffsetHours)).toBe(expected)
})
