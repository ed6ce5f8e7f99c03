import { readFileSync } from 'node:fs'
import initSqlJs from 'sql.js'
import { createPosition, roundToDecimals } from './sourceFiles'

// KStars type codes. The others are stars, duplicates and objects that do not exist.
const TYPES_BY_CODE = {
  3: 'openCluster',
  4: 'globularCluster',
  5: 'nebula',
  6: 'planetaryNebula',
  7: 'nebula',
  8: 'galaxy',
  13: 'openCluster',
  14: 'galaxy',
}
const DUPLICATE_OR_OTHER_CODE = 255
// The source's magnitudes are blue. These are the median B − V of each type.
const COLOR_INDEXES = { galaxy: 0.87, globularCluster: 0.8, planetaryNebula: 0.8, openCluster: 0.3 }
const DESIGNATION_PATTERN = /^(M|NGC|IC|UGC|PGC) \d+[A-Z]*$/

async function readRows(sourcePath) {
  const { Database } = await initSqlJs()
  const statement = new Database(readFileSync(sourcePath)).prepare(
    'SELECT * FROM cat ORDER BY catalog_identifier'
  )
  const rows = []
  while (statement.step()) rows.push(statement.getAsObject())
  return rows
}

function convertRow(row) {
  const type = TYPES_BY_CODE[row.type] ?? null
  const labels = [row.name, ...(row.long_name ? row.long_name.split(', ') : [])]
  const axes = [row.major_axis, row.minor_axis].filter((axis) => axis > 0)
  axes.sort((first, second) => second - first)

  return {
    designations: labels
      .filter((label) => DESIGNATION_PATTERN.test(label))
      .map((label) => label.replace(/^M /, 'M')),
    names: labels.filter((label) => !/^(M|NGC|IC|UGC|PGC) /.test(label)),
    type,
    ...createPosition([row.ra, row.dec]),
    magnitude: row.magnitude && roundToDecimals(row.magnitude - (COLOR_INDEXES[type] ?? 0), 1),
    isMagnitudeEstimated: row.magnitude !== null,
    sizeArcmin: roundToDecimals(axes[0] ?? null, 2),
    minorSizeArcmin: roundToDecimals(axes[1] ?? null, 2),
    positionAngleDeg: row.position_angle,
  }
}

/**
 * Reads KStars' copy of OpenNGC. A duplicate row, which repeats another's exact position, becomes
 * a designation of that object. Objects that are not deep-sky targets get the type null.
 */
export async function readOpenNgc(sourcePath) {
  // NED rows are the members of a pair or group that has a row of its own.
  const rows = (await readRows(sourcePath)).filter(({ name }) => !name.includes('NED'))
  const getPositionKey = ({ ra, dec }) => `${ra},${dec}`
  const objectsByPosition = new Map()
  const otherObjects = []

  for (const row of rows.filter(({ type }) => type in TYPES_BY_CODE)) {
    objectsByPosition.set(getPositionKey(row), convertRow(row))
  }
  for (const row of rows.filter(({ type }) => !(type in TYPES_BY_CODE))) {
    const original =
      row.type === DUPLICATE_OR_OTHER_CODE && objectsByPosition.get(getPositionKey(row))
    if (original) original.designations.push(...convertRow(row).designations)
    else otherObjects.push(convertRow(row))
  }
  return [...objectsByPosition.values(), ...otherObjects]
}
