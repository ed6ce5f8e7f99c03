// The binary format is described in docs/solver.md. Every supported CPU is little-endian, so the
// sections are used in place, as typed-array views.

const MAGIC_NUMBER = 0x49594b53 // "SKYI"
const FORMAT_VERSION = 1

// Ordered by element size, which keeps every section aligned without padding.
const SECTIONS = [
  ['starVectors', Float32Array],
  ['cellOffsets', Uint32Array],
  ['bucketOffsets', Uint32Array],
  ['cellStars', Uint16Array],
  ['patternStars', Uint16Array],
  ['starCentimagnitudes', Int16Array],
  ['patternChecks', Uint8Array],
]
const HEADER_WORD_COUNT = 2 + SECTIONS.length
const HEADER_BYTE_LENGTH = HEADER_WORD_COUNT * Uint32Array.BYTES_PER_ELEMENT

/** Returns the index's sections by name, as views into `arrayBuffer`. */
export function parseStarIndex(arrayBuffer) {
  if (arrayBuffer.byteLength < HEADER_BYTE_LENGTH) {
    throw new Error(`Star index has no header: byteLength is ${arrayBuffer.byteLength}`)
  }
  const [magicNumber, version, ...lengths] = new Uint32Array(arrayBuffer, 0, HEADER_WORD_COUNT)
  if (magicNumber !== MAGIC_NUMBER || version !== FORMAT_VERSION) {
    throw new Error(`Buffer is not a star index of format version ${FORMAT_VERSION}`)
  }
  const expectedByteLength = getByteLength(lengths)
  if (arrayBuffer.byteLength !== expectedByteLength) {
    throw new Error(
      `Star index byteLength is ${arrayBuffer.byteLength}, expected ${expectedByteLength}`
    )
  }

  const starIndex = {}
  let byteOffset = HEADER_BYTE_LENGTH
  SECTIONS.forEach(([name, ArrayType], sectionIndex) => {
    starIndex[name] = new ArrayType(arrayBuffer, byteOffset, lengths[sectionIndex])
    byteOffset += starIndex[name].byteLength
  })
  return starIndex
}

/** The inverse of `parseStarIndex`. Each section may be any array of numbers. */
export function serializeStarIndex(sections) {
  const lengths = SECTIONS.map(([name]) => sections[name].length)
  const arrayBuffer = new ArrayBuffer(getByteLength(lengths))
  new Uint32Array(arrayBuffer, 0, HEADER_WORD_COUNT).set([MAGIC_NUMBER, FORMAT_VERSION, ...lengths])
  for (const [name, view] of Object.entries(parseStarIndex(arrayBuffer))) view.set(sections[name])
  return arrayBuffer
}

/** Returns a star's J2000 unit vector. Star ids count up from the brightest star. */
export function getStarVector({ starVectors }, starId) {
  return [starVectors[3 * starId], starVectors[3 * starId + 1], starVectors[3 * starId + 2]]
}

export function getStarMagnitude({ starCentimagnitudes }, starId) {
  return starCentimagnitudes[starId] / 100
}

function getByteLength(lengths) {
  return SECTIONS.reduce(
    (total, [, ArrayType], index) => total + lengths[index] * ArrayType.BYTES_PER_ELEMENT,
    HEADER_BYTE_LENGTH
  )
}
