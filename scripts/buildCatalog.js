// Rebuilds the catalog and chart files in assets/data/. docs/data.md says where the source is.
import { existsSync, readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { decodeCatalog, encodeColumns } from '../sky/catalogColumns'
import { findConstellation } from '../sky/constellations'
import { createSearchIndex } from '../sky/searchIndex'
import { buildChart } from './catalog/chart'
import { buildDeepSkyObjects } from './catalog/deepSkyObjects'
import { buildStarObjects } from './catalog/starObjects'

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/data')
const DEEP_SKY_CREDIT =
  'Adapted from OpenNGC by Mattia Verga; docs/data.md lists the changes. ' +
  'Licensed under CC BY-SA 4.0, https://creativecommons.org/licenses/by-sa/4.0/'
const STAR_CREDIT =
  'From the Hipparcos catalog (ESA) by way of d3-celestial, (c) Olaf Frohn, BSD-3-Clause'
// Sorts objects with no magnitude last.
const UNKNOWN_MAGNITUDE = 99

function addDerivedFields(object) {
  const [name, ...otherNames] = object.names
  return {
    ...object,
    constellation: findConstellation(object).name,
    sparseFields: {
      ...(name && { name }),
      ...(otherNames.length > 0 && { otherNames }),
      ...object.sparseFields,
    },
  }
}

function compareByMagnitude(first, second) {
  return (first.magnitude ?? UNKNOWN_MAGNITUDE) - (second.magnitude ?? UNKNOWN_MAGNITUDE)
}

function createCatalogFile(objects, credit) {
  return { credit, ...encodeColumns(objects.toSorted(compareByMagnitude).map(addDerivedFields)) }
}

/** Logs and favorites store target ids, so an id that has been released must stay. */
function checkIdsAreKept(fileName, columns) {
  const filePath = path.join(OUTPUT_DIRECTORY, fileName)
  if (!existsSync(filePath)) return
  const ids = new Set(columns.id)
  const previousIds = JSON.parse(readFileSync(filePath, 'utf8')).id
  const missingIds = previousIds.filter((id) => !ids.has(id))
  if (missingIds.length > 0) throw new Error(`${fileName} would lose ids: ${missingIds.join(', ')}`)
}

function writeDataFile(fileName, data) {
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), `${JSON.stringify(data)}\n`)
}

async function buildCatalog(sourcePath) {
  if (!sourcePath) throw new Error('Usage: npm run build:catalog -- PATH/OpenNGC.kscat')
  const deepSky = createCatalogFile(await buildDeepSkyObjects(sourcePath), DEEP_SKY_CREDIT)
  const starObjects = buildStarObjects()
  const stars = createCatalogFile(starObjects, STAR_CREDIT)
  checkIdsAreKept('deepSky.json', deepSky)
  checkIdsAreKept('stars.json', stars)

  writeDataFile('deepSky.json', deepSky)
  writeDataFile('stars.json', stars)
  writeDataFile('searchIndex.json', createSearchIndex(decodeCatalog({ deepSky, stars })))
  writeDataFile('chart.json', { credit: STAR_CREDIT, ...buildChart(starObjects) })
  console.log(`Wrote ${deepSky.id.length} deep-sky objects and ${stars.id.length} stars`)
}

buildCatalog(process.argv[2]).catch((error) => {
  console.error(error.message)
  process.exitCode = 1
})
