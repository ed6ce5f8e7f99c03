import { convertCalendarToJulianDate } from './julianDate'
import { normalizeText } from './normalizeText'
import { orbitSchema } from './orbitSchema'
import { splitIntoWords } from './searchText'

const DECIMAL = String.raw`(-?\d+\.\d*)`
// The format has fixed columns, but matching the fields in order also reads a pasted line whose
// spacing was lost. The packed designation before the year is skipped.
const LINE_PATTERN = new RegExp(
  [
    String.raw`^(?:\w+\s+){0,2}(\d{4})\s+(\d\d?)\s+${DECIMAL}`,
    String.raw`\s+${DECIMAL}`.repeat(5),
    String.raw`(?:\s+(\d{4})(\d\d)(\d\d))?`,
    String.raw`(?:\s+${DECIMAL}\s+${DECIMAL})?`,
    String.raw`\s+(\d*[A-Z](?:-[A-Z]+)?(?:[/\s].*)?)$`,
  ].join('')
)
const REFERENCE_PATTERN = /(\s\s|\t|\s(MPEC|MPC|NK|CCO|JPL|unp)(?![a-z])|\s\d+,).*$/
// A full line has about 175 characters.
export const MAX_LINE_LENGTH = 400

/**
 * Parses one line of the Minor Planet Center's CometEls.txt.
 * Returns `{ name, orbit, absoluteMagnitude, slope }`, or null when the line is malformed.
 */
export function parseMpcLine(line) {
  const match = line.length <= MAX_LINE_LENGTH && LINE_PATTERN.exec(normalizeText(line))
  if (!match) return null

  const numbers = match.slice(1, -1).map((text) => (text === undefined ? null : Number(text)))
  const [year, month, day, q, e, w, om, i, ...optionalNumbers] = numbers
  const [epochYear, epochMonth, epochDay, absoluteMagnitude, slope] = optionalNumbers
  const tp = convertCalendarToJulianDate(year, month, day)
  const epoch = epochYear ? convertCalendarToJulianDate(epochYear, epochMonth, epochDay) : null
  const orbit = orbitSchema.safeParse({ e, q, i, om, w, tp, epoch })
  if (!orbit.success) return null

  const name = match[match.length - 1].replace(REFERENCE_PATTERN, '').replace(/\s/g, ' ')
  return { name, orbit: orbit.data, absoluteMagnitude, slope }
}

/** Parses a whole CometEls.txt, dropping only the lines that are malformed. */
export function parseMpcList(text) {
  return text
    .split(/[\r\n]+/)
    .map(parseMpcLine)
    .filter((comet) => comet !== null)
}

/** Returns the spellings that identify one comet: `C/2023 A3`, `2023 A3`, `73P-BT` or in full. */
function listExactNames(name) {
  const designation = name.replace(/^(\d[^/]*)\/.*| \(.*/, '$1')
  return [name, designation, designation.replace(/^[A-Z]\//, '')]
}

/** Splits into words, keeping whole the designation parts `12P` and `A3`. */
function splitCometName(text) {
  const words = splitIntoWords(text).filter((word) => word !== 'comet')
  const joined = words
    .join(' ')
    .replace(/^(\d{1,3}) ([pdi])\b|\b([a-z]{1,2}) (\d{1,3})\b/g, '$1$2$3$4')
  return joined === '' ? [] : joined.split(' ')
}

/**
 * Returns the comets that `query` names. A whole designation wins alone, so `73P` does not give
 * its fragments. Otherwise each word must begin a word of the name, or with a digit in it equal one.
 */
export function findCometsByName(comets, query) {
  const queryWords = splitCometName(query)
  if (queryWords.length === 0) return []

  const joinedQuery = queryWords.join('')
  const exactMatches = comets.filter(({ name }) =>
    listExactNames(name).some((exactName) => splitIntoWords(exactName).join('') === joinedQuery)
  )
  if (exactMatches.length > 0) return exactMatches

  return comets.filter(({ name }) => {
    const words = splitCometName(name)
    return queryWords.every((queryWord) =>
      /\d/.test(queryWord)
        ? words.includes(queryWord)
        : words.some((word) => word.startsWith(queryWord))
    )
  })
}
