import { PLANETS_AND_MOON } from './planets'

// The bundled files hold one flat array per field, the form that Hermes loads fastest.

const MAX_INTEREST = 5
const NO_NAMES = Object.freeze([])
const DENSE_FIELDS = [
  'id',
  'type',
  'constellation',
  'interest',
  'raDeg',
  'decDeg',
  'magnitude',
  'isMagnitudeEstimated',
  'sizeArcmin',
  'minorSizeArcmin',
  'positionAngleDeg',
]

/**
 * Returns the columns of `objects`. Their designations are one list, cut by `designationCount`.
 * `sparseFields` maps an index to what few objects have, such as a `name` or a `properMotion`.
 */
export function encodeColumns(objects) {
  return {
    ...Object.fromEntries(
      DENSE_FIELDS.map((field) => [field, objects.map((object) => object[field] ?? null)])
    ),
    designations: objects.flatMap(({ designations }) => designations),
    designationCount: objects.map(({ designations }) => designations.length),
    sparseFields: Object.fromEntries(
      objects
        .map(({ sparseFields }, index) => [index, sparseFields])
        .filter(([, sparseFields]) => Object.keys(sparseFields).length > 0)
    ),
  }
}

function decodeColumns(columns) {
  let designationEnd = 0
  const targets = columns.id.map((id, index) => {
    const designationStart = designationEnd
    designationEnd += columns.designationCount[index]
    return {
      id,
      name: columns.designations[designationStart],
      designations: columns.designations.slice(designationStart, designationEnd),
      otherNames: NO_NAMES,
      type: columns.type[index],
      constellation: columns.constellation[index],
      interest: columns.interest[index],
      raDeg: columns.raDeg[index],
      decDeg: columns.decDeg[index],
      magnitude: columns.magnitude[index],
      isMagnitudeEstimated: columns.isMagnitudeEstimated[index],
      sizeArcmin: columns.sizeArcmin[index],
      minorSizeArcmin: columns.minorSizeArcmin[index],
      positionAngleDeg: columns.positionAngleDeg[index],
    }
  })
  for (const index in columns.sparseFields) {
    Object.assign(targets[index], columns.sparseFields[index])
  }
  return targets
}

/** Returns every bundled target, by falling interest. The search index refers to this order. */
export function decodeCatalog({ deepSky, stars }) {
  const groups = Array.from({ length: MAX_INTEREST }, () => [])
  for (const targets of [PLANETS_AND_MOON, decodeColumns(deepSky), decodeColumns(stars)]) {
    targets.forEach((target) => groups[MAX_INTEREST - target.interest].push(target))
  }
  return [].concat(...groups)
}
