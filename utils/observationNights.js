const NOON_HOUR = 12

/** Returns the local noon before `timeMs`. A night runs from noon to noon and takes that date. */
export function getNightStartMs(timeMs) {
  const date = new Date(timeMs)
  if (date.getHours() < NOON_HOUR) date.setDate(date.getDate() - 1)
  return date.setHours(NOON_HOUR, 0, 0, 0)
}

/**
 * Turns `observations`, newest first, into list rows: for each night a heading
 * `{ kind: 'night', nightStartMs, count }`, then `{ kind: 'entries', observations }` rows of up to
 * `columnCount` entries.
 */
export function createLogRows(observations, columnCount) {
  const rows = []
  let heading = null

  for (const observation of observations) {
    if (!heading || observation.observedAt < heading.nightStartMs) {
      heading = { kind: 'night', nightStartMs: getNightStartMs(observation.observedAt), count: 0 }
      rows.push(heading)
    }
    if (heading.count % columnCount === 0) rows.push({ kind: 'entries', observations: [] })
    rows[rows.length - 1].observations.push(observation)
    heading.count++
  }
  return rows
}
