import { CALDWELL_DESIGNATIONS } from './caldwell'
import { readOpenNgc } from './openNgc'
import { readCelestialData, readTable } from './sourceFiles'

const CATALOG_ORDER = ['M', 'NGC', 'IC', 'C', 'other', 'UGC', 'PGC']
// An unrated object this bright is worth a visit in a small telescope, and gets interest 2.
const WORTHWHILE_MAGNITUDES = {
  galaxy: 10.5,
  globularCluster: 9.5,
  planetaryNebula: 11,
  openCluster: 7.5,
}
// M40 is the only Messier object that is a double star.
const M40_FIELDS = {
  type: 'doubleStar',
  sparseFields: { separationArcsec: 53, companionMagnitude: 10.1 },
}

function getCatalogRank(designation) {
  const prefix = /^[A-Za-z]*/.exec(designation)[0]
  return CATALOG_ORDER.indexOf(CATALOG_ORDER.includes(prefix) ? prefix : 'other')
}

function sortDesignations(designations) {
  return [...new Set(designations)].sort(
    (first, second) => getCatalogRank(first) - getCatalogRank(second)
  )
}

function parseSize(text) {
  const axes = text === '-' ? [] : text.split('x').map(Number)
  return { sizeArcmin: axes[0] ?? null, minorSizeArcmin: axes[1] ?? null }
}

function findObject(objects, designation) {
  return objects.find(({ designations }) => designations.includes(designation))
}

function applyMessierData(objects) {
  for (const { id, properties } of readCelestialData('messier.json').features) {
    const object = findObject(objects, id)
    Object.assign(object, { magnitude: properties.mag, isMagnitudeEstimated: false })
    // For clusters, OpenNGC measures only the core.
    if (object.type !== 'galaxy' && properties.dim) Object.assign(object, parseSize(properties.dim))
  }
  Object.assign(findObject(objects, 'M40'), M40_FIELDS)
}

function addObject(objects, { designation, type, raDeg }) {
  if (!type || !raDeg) throw new Error(`${designation} is not in OpenNGC: set type, raDeg, decDeg`)
  objects.push({ designations: [], names: [], magnitude: null, isMagnitudeEstimated: false })
  return objects.at(-1)
}

function applyCorrection(objects, row) {
  const object = findObject(objects, row.designation) ?? addObject(objects, row)
  object.designations.unshift(row.designation)
  for (const designation of row.designations ? row.designations.split('|') : []) {
    const mergedObject = findObject(objects, designation)
    if (mergedObject && mergedObject !== object) objects.splice(objects.indexOf(mergedObject), 1)
    object.designations.push(designation)
  }
  if (row.interest) object.interest = Number(row.interest)
  if (row.magnitude) {
    object.magnitude = row.magnitude === '-' ? null : Number(row.magnitude)
    object.isMagnitudeEstimated = false
  }
  if (row.sizeArcmin) Object.assign(object, parseSize(row.sizeArcmin))
  if (row.names) object.names = row.names === '-' ? [] : row.names.split('|')
  if (row.type) object.type = row.type
  if (row.raDeg) Object.assign(object, { raDeg: Number(row.raDeg), decDeg: Number(row.decDeg) })
  if (object.type === null) throw new Error(`${row.designation} has no deep-sky type: set type`)
}

function completeObject(object) {
  const id = sortDesignations(object.designations)[0].replace(' ', '')
  const caldwell = CALDWELL_DESIGNATIONS.get(id)
  const isWorthwhile = (object.magnitude ?? Infinity) <= WORTHWHILE_MAGNITUDES[object.type]
  return {
    interest: isWorthwhile ? 2 : 1,
    ...object,
    id,
    designations: sortDesignations(object.designations.concat(caldwell ?? [])),
  }
}

/** Returns OpenNGC's deep-sky objects with the Messier data and deepSky.csv applied. */
export async function buildDeepSkyObjects(sourcePath) {
  const objects = await readOpenNgc(sourcePath)
  applyMessierData(objects)
  for (const row of readTable('deepSky.csv')) applyCorrection(objects, row)
  return objects.filter(({ type }) => type !== null).map(completeObject)
}
