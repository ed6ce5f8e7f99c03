const REASON_TEXTS = {
  noStars: 'no stars detected',
  tooFewStars: 'too few stars',
  skyTooBright: 'sky too bright',
  glare: 'glare',
  outOfFocus: 'out of focus',
  moving: 'the camera was moving',
  noMatch: 'no match in the star index',
  timeout: 'out of time',
}

/** Formats the record of a readable file for people. `points` are the pixels of `record.at`. */
export function formatRecord(record, points) {
  const duration = `${record.durationMs.toFixed(1)} ms`
  if (!record.solved)
    return `${record.file}: not solved, ${REASON_TEXTS[record.reason]} (${duration})`

  const details = [
    formatPosition(record),
    `roll ${record.rollDeg.toFixed(2)}°`,
    `field ${record.fovDeg.toFixed(2)}°${record.mirrored ? ', mirrored' : ''}`,
    `${record.starsMatched} stars`,
    `confidence ${record.confidence.toFixed(3)}`,
  ]
  const pointLines = points.map(
    ({ x, y }, index) => `  pixel ${x},${y}: ${formatPosition(record.at[index])}`
  )
  return [`${record.file}: ${details.join(', ')} (${duration})`, ...pointLines].join('\n')
}

function formatPosition({ raDeg, decDeg }) {
  return `RA ${raDeg.toFixed(4)}°, Dec ${decDeg.toFixed(4)}°`
}
