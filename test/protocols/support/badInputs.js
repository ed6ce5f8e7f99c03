import { createRandom } from '../../../dev/simulator/random'
import { COMMAND_FORMATTERS, READ_MESSAGES } from './clientMessages'

const MAX_MUTATION_COUNT = 4
const MAX_RANDOM_LENGTH = 80
// One input in this many exceeds every size limit.
const OVERSIZED_INTERVAL = 2000
const OVERSIZED_LENGTH = 20_000

// No protocol takes any of these as a coordinate.
const BAD_COORDINATES = [
  ...['', ' ', '-', '.', 'NaN', 'Infinity', '-Infinity', 'null', '__proto__', '%', '%ZZ', '\x00'],
  ...['9e999', '-9e999', '9999', '-9999', '99:99:99', '+99*99:99', '99,99', '0x9999', '\xb9\xb2'],
]

const TOKENS = {
  lx200: [':', '#', '\x06', '\xdf', '*', ':Sr', ':Sd', ':MS#', ':CM#', ':U#', ':constructor#'],
  alpaca: [
    ...['\r\n', '\n', '\r', ' ', ':', '?', '&', '=', '%', '/', '../', 'HTTP/1.0', '__proto__'],
    ...['Transfer-Encoding: chunked\r\n', 'Content-Length: -1\r\n', 'Expect: 100-continue\r\n'],
    ...['Connection: upgrade\r\nUpgrade: h2c\r\n', 'ffffffffffffffff\r\n', 'CONNECT ', 'HEAD '],
  ],
  indi: [
    ...['<', '>', '</', '/>', '"', "'", '&', '&#0;', '&#x110000;', '&amp;', '&unknown;', '<a>'],
    ...['<!--', '-->', '<![CDATA[', ']]>', '<?xml version="1.0"?>', '<!DOCTYPE a [', ' name="a"'],
    ...['<pingRequest/>', "<getProperties name='__proto__'/>", "<constructor device='Skytiller'/>"],
  ],
}

/** Returns `generateWrites()`, which gives one bad input for `protocolName` as two writes. */
export function createBadInputGenerator(protocolName, seed) {
  const { drawUniform } = createRandom(seed)
  const drawIndex = (length) => Math.floor(drawUniform() * length)
  const drawItem = (items) => items[drawIndex(items.length)]
  const drawToken = () => drawItem(TOKENS[protocolName])
  const drawByte = () => String.fromCharCode(drawIndex(256))
  const drawSequence = (drawPart, maxLength) =>
    Array.from({ length: 1 + drawIndex(maxLength) }, drawPart).join('')

  const mutations = [
    (head, tail) => head + drawByte() + tail.slice(1),
    (head, tail) => head + drawToken() + tail,
    (head, tail) => head + tail.slice(1 + drawIndex(8)),
    (head, tail) => head + head + tail,
    (head) => head,
  ]

  function mutateText(text, mutationCount) {
    if (mutationCount === 0) return text
    const index = drawIndex(text.length)
    const mutatedText = drawItem(mutations)(text.slice(0, index), text.slice(index))
    return mutateText(mutatedText, mutationCount - 1)
  }

  function drawBadCommand() {
    const formatCommand = drawItem(Object.values(COMMAND_FORMATTERS[protocolName]))
    return formatCommand(drawItem(BAD_COORDINATES), drawItem(BAD_COORDINATES))
  }

  const generators = [
    () => drawSequence(drawByte, MAX_RANDOM_LENGTH),
    () => drawSequence(drawToken, 12),
    () => mutateText(drawBadCommand(), drawIndex(MAX_MUTATION_COUNT)),
    () => mutateText(READ_MESSAGES[protocolName], 1 + drawIndex(MAX_MUTATION_COUNT)),
  ]

  return function generateWrites() {
    let text = drawItem(generators)()
    if (drawIndex(OVERSIZED_INTERVAL) === 0) text = text.padEnd(OVERSIZED_LENGTH, drawToken())
    const splitIndex = drawIndex(text.length)
    return [text.slice(0, splitIndex), text.slice(splitIndex)]
  }
}
