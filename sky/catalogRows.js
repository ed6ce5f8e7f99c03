import { PLANETS_AND_MOON } from './planets'

// The bundled files hold one flat array per object, the form that Hermes loads fastest.

const LIST_SEPARATOR = '|'
const MAX_INTEREST = 5

export const CATALOG_COLUMNS = [
  'id',
  'name',
  'designations',
  'otherNames',
  'type',
  'constellation',
  'interest',
  'isMagnitudeEstimated',
  'sizeArcmin',
  'minorSizeArcmin',
  'positionAngleDeg',
  'magnitude',
  'raDeg',
  'decDeg',
  'extraFields',
]

/** Returns a target's row. `extraFields` holds what few targets have, such as `properMotion`. */
export function encodeCatalogRow(target) {
  return CATALOG_COLUMNS.map((column) => {
    const value = target[column] ?? null
    return Array.isArray(value) ? value.join(LIST_SEPARATOR) : value
  })
}

function decodeCatalogRow(row) {
  const target = {
    id: row[0],
    name: row[1],
    designations: row[2].split(LIST_SEPARATOR),
    otherNames: row[3] === '' ? [] : row[3].split(LIST_SEPARATOR),
    type: row[4],
    constellation: row[5],
    interest: row[6],
    isMagnitudeEstimated: row[7],
    sizeArcmin: row[8],
    minorSizeArcmin: row[9],
    positionAngleDeg: row[10],
    magnitude: row[11],
    raDeg: row[12],
    decDeg: row[13],
  }
  return row[14] === null ? target : Object.assign(target, row[14])
}

/** Returns every bundled target, by falling interest. The search index refers to this order. */
export function decodeCatalog({ deepSky, stars }) {
  const groups = Array.from({ length: MAX_INTEREST }, () => [])
  const addTarget = (target) => groups[MAX_INTEREST - target.interest].push(target)
  PLANETS_AND_MOON.forEach(addTarget)
  for (const { rows } of [deepSky, stars]) rows.forEach((row) => addTarget(decodeCatalogRow(row)))
  return [].concat(...groups)
}
