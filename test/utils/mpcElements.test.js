import { findCometsByName, parseMpcLine, parseMpcList } from '../../utils/mpcElements'

// An invented comet in the columns of CometEls.txt.
const LINE =
  '0999P         2027 03 14.5000  1.234567  0.654321  111.1111  222.2222   33.3333  20270101  -1.5  4.0  999P/Van Sample                                          MPEC 2026-X99'
const COMET = {
  name: '999P/Van Sample',
  orbit: {
    e: 0.654321,
    q: 1.234567,
    i: 33.3333,
    om: 222.2222,
    w: 111.1111,
    tp: 2461479,
    epoch: 2461406.5,
  },
  absoluteMagnitude: -1.5,
  slope: 4,
}

describe('parseMpcLine', () => {
  test.each([
    ['in its columns', LINE],
    ['with a byte order mark and a line break', `\ufeff${LINE}\r\n`],
    ['with single spaces', LINE.replace(/ +/g, ' ')],
    ['with tabs', LINE.replace(/ {2,}/g, '\t')],
    ['with no-break spaces', LINE.replace(/ /g, '\u00a0')],
    ['with a fragment letter', LINE.replace('0999P       ', '0999P     bt')],
    ['with no reference', LINE.slice(0, 158)],
  ])('reads a line %s', (_, line) => {
    expect(parseMpcLine(line)).toEqual(COMET)
  })

  test('reads a blank epoch as null', () => {
    expect(parseMpcLine(LINE.replace('20270101', '        ')).orbit.epoch).toBeNull()
  })

  test('reads blank magnitudes as null', () => {
    expect(parseMpcLine(LINE.replace('-1.5  4.0', '         ')).absoluteMagnitude).toBeNull()
  })

  test.each([
    ['is cut short', LINE.slice(0, 75)],
    ['lacks an element', LINE.replace('222.2222', '        ')],
    ['lacks an element and the epoch', LINE.replace(/222.2222|20270101/g, '        ')],
    ['has a letter in a number', LINE.replace('1.234567', '1.2E4567')],
    ['has no such date', LINE.replace('03 14', '02 30')],
    ['has a perihelion distance of zero', LINE.replace('1.234567', '0.000000')],
    ['is HTML', '<html><body>Not found</body></html>'],
  ])('refuses a line that %s', (_, line) => {
    expect(parseMpcLine(line)).toBeNull()
  })
})

test('parseMpcList drops only the malformed line', () => {
  expect(parseMpcList([LINE, LINE.slice(0, 60), '', LINE].join('\r\n'))).toEqual([COMET, COMET])
})

describe('findCometsByName', () => {
  const NAMES = [
    '2P/Encke',
    '12P/Pons-Brooks',
    '73P/Schwassmann-Wachmann',
    '73P-BT/Schwassmann-Wachmann',
    'C/2023 A3 (Tsuchinshan-ATLAS)',
    'C/2025 K1 (ATLAS)',
    'C/2025 K1-B',
    'P/2003 L1 (Scotti)',
  ]
  const comets = NAMES.map((name) => ({ name }))

  test.each([
    ['2P', ['2P/Encke']],
    ['comet ENCKE', ['2P/Encke']],
    ['pons brooks', ['12P/Pons-Brooks']],
    ['73p', ['73P/Schwassmann-Wachmann']],
    ['73P-BT', ['73P-BT/Schwassmann-Wachmann']],
    ['c2023a3', ['C/2023 A3 (Tsuchinshan-ATLAS)']],
    ['2025 K1', ['C/2025 K1 (ATLAS)']],
    ['atlas', ['C/2023 A3 (Tsuchinshan-ATLAS)', 'C/2025 K1 (ATLAS)']],
    ['1P', []],
    ['C/2025 A1', []],
    [' ', []],
  ])('"%s" finds %j', (query, expectedNames) => {
    expect(findCometsByName(comets, query).map(({ name }) => name)).toEqual(expectedNames)
  })
})
