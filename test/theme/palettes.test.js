import Color from 'color'
import { dayPalette, nightPalette } from '../../theme/palettes'

const MIN_TEXT_CONTRAST = 4.5
const BASE_FILLS = ['frame', 'page', 'dialog', 'surface']
// For each role of text, the fills that it is drawn on.
const FILLS_BY_TEXT_ROLE = {
  foreground: [...BASE_FILLS, 'control', 'primary', 'dangerFill', 'highlight', 'accentTint'],
  muted: [...BASE_FILLS, 'control', 'accentTint'],
  accent: [...BASE_FILLS, 'accentTint'],
  warning: [...BASE_FILLS, 'accentTint', 'warningTint'],
  danger: BASE_FILLS,
}

/** Blends a fill, which may be translucent, onto the lightest color that can lie behind it. */
function getOpaqueFill(palette, role) {
  const fill = Color(palette[role])
  return Color(palette.surface).mix(fill.alpha(1), fill.alpha())
}

test.each([
  ['day', dayPalette],
  ['night', nightPalette],
])('%s text has a contrast of 4.5:1 on each of its fills', (_name, palette) => {
  const pairs = Object.entries(FILLS_BY_TEXT_ROLE).flatMap(([textRole, fillRoles]) =>
    fillRoles.map((fillRole) => ({
      textRole,
      fillRole,
      contrast: Color(palette[textRole]).contrast(getOpaqueFill(palette, fillRole)),
    }))
  )
  expect(pairs.filter(({ contrast }) => contrast < MIN_TEXT_CONTRAST)).toEqual([])
})

test('both palettes have the same roles', () => {
  expect(Object.keys(nightPalette)).toEqual(Object.keys(dayPalette))
})

test('no night color has green or blue above 10%', () => {
  const levels = Object.values(nightPalette).flatMap((value) => [
    Color(value).green(),
    Color(value).blue(),
  ])
  expect(Math.max(...levels)).toBeLessThanOrEqual(0.1 * 255)
})
