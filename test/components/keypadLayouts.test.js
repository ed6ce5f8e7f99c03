import { getKeypadRows } from '../../components/keypad/keypadLayouts'
import { MIN_TOUCH_SIZE } from '../../theme/sizes'

const DIGITS = [...'0123456789']
const REQUIRED_KEYS = {
  letters: [...'abcdefghijklmnopqrstuvwxyz', 'space', 'shift', 'symbols', 'system'],
  symbols: [...DIGITS, ...'+-/.', 'letters', 'system'],
  number: [...DIGITS, '.'],
  coordinate: [...DIGITS, ...'-.:°', 'space', 'letters'],
  latitude: [...DIGITS, ...'-.NS', 'space', 'system'],
  longitude: [...DIGITS, ...'-.EW', 'space', 'system'],
}

// A 360×640 phone in each orientation, less the keypad's padding.
describe.each([352, 632])('at a width of %i points', (width) => {
  const getRows = (page) => getKeypadRows(page, { width, isMultiline: true })

  test.each(Object.entries(REQUIRED_KEYS))('the %s page has every key it needs', (page, keys) => {
    const names = getRows(page).flatMap((row) => row.map(({ name }) => name))
    expect(names).toEqual(expect.arrayContaining([...keys, 'erase', 'hide']))
  })

  test('every key is wide enough for a gloved thumb', () => {
    const columnCounts = Object.keys(REQUIRED_KEYS)
      .flatMap(getRows)
      .map((row) => row.reduce((sum, { columnSpan }) => sum + columnSpan, 0))
    expect(width / Math.max(...columnCounts)).toBeGreaterThanOrEqual(MIN_TOUCH_SIZE)
  })
})
