import { findConstellation, getConstellation } from '../../sky/constellations'
import { convertRaDecToVector, getSeparationDeg } from '../../sky/vectors'
import { createPosition, readCelestialData, readTable, roundToDecimals } from './sourceFiles'
import { isCurrentStarName } from './starNames'

const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹'
const FIRST_MAGNITUDE_LIMIT = 1.5
// Stars this close are one target in the eyepiece.
const MIN_COMPANION_RADIUS_ARCSEC = 40

function listLetterDesignations({ bayer, flam, var: variable, c: abbreviation }, position) {
  // Some stars lie outside the constellation that they were named for.
  const constellation = getConstellation(abbreviation) ?? findConstellation(position)
  const letter = bayer?.replace(/\d/, (digit) => SUPERSCRIPT_DIGITS[digit])
  const variableName = !letter && /^[A-Z]{1,2}$/.test(variable) && variable
  // A Greek letter or a number is better known than a Latin letter, so it comes first.
  return [letter, flam, variableName]
    .filter(Boolean)
    .map((prefix) => `${prefix} ${constellation.abbreviation}`)
    .sort((first, second) => /^[a-z]/i.test(first) - /^[a-z]/i.test(second))
}

/** Returns the Hipparcos stars that d3-celestial or stars.csv labels, brightest first. */
function readStars() {
  const labelsByHip = readCelestialData('starnames.json')
  const correctedStars = new Set(readTable('stars.csv').map(({ star }) => star))
  return readCelestialData('stars.14.json')
    .features.filter(({ id }) => id in labelsByHip || correctedStars.has(`HIP ${id}`))
    .sort((first, second) => first.properties.mag - second.properties.mag)
    .map(({ id: hip, properties, geometry }) => {
      const labels = labelsByHip[hip] ?? { name: '' }
      const name = labels.name.replace(/\s/g, ' ')
      const position = createPosition(geometry.coordinates)
      return {
        id: `HIP${hip}`,
        type: 'star',
        names: isCurrentStarName(name, hip) ? [name] : [],
        letterDesignations: listLetterDesignations(labels, position),
        catalogNumbers: [`HIP ${hip}`, labels.hd?.replace(/\s/, ' ')].filter(Boolean),
        ...position,
        magnitude: roundToDecimals(properties.mag, 1),
        isMagnitudeEstimated: false,
        interest: properties.mag < FIRST_MAGNITUDE_LIMIT ? 2 : 1,
      }
    })
}

function listDesignations(star) {
  return [...new Set([...star.letterDesignations, ...star.catalogNumbers])]
}

/** Calls `applyRow(star, row)` for the brightest star with the designation in each row. */
function applyTable(stars, fileName, applyRow) {
  for (const row of readTable(fileName)) {
    const star = stars.find((candidate) => listDesignations(candidate).includes(row.star))
    if (!star) throw new Error(`${fileName}: no star has the designation ${row.star}`)
    applyRow(star, row)
  }
}

function applyNameCorrection(star, { interest, names, designations }) {
  if (interest) star.interest = Number(interest)
  if (names) star.names = names.split('|')
  if (designations) star.letterDesignations = designations === '-' ? [] : designations.split('|')
}

function applyDoubleStar(star, row) {
  star.type = 'doubleStar'
  star.magnitude = Number(row.magnitude)
  star.interest = Number(row.interest)
  star.sparseFields = {
    separationArcsec: Number(row.separationArcsec),
    companionMagnitude: Number(row.companionMagnitude),
  }
}

function applyProperMotion(star, row) {
  const properMotion = {
    eastMasPerYear: Number(row.eastMasPerYear),
    northMasPerYear: Number(row.northMasPerYear),
  }
  star.sparseFields = { ...star.sparseFields, properMotion }
}

function isCompanion(primary, star) {
  const radiusDeg =
    Math.max(MIN_COMPANION_RADIUS_ARCSEC, 1.1 * (primary.sparseFields?.separationArcsec ?? 0)) /
    3600
  return (
    Math.abs(primary.decDeg - star.decDeg) < radiusDeg &&
    getSeparationDeg(convertRaDecToVector(primary), convertRaDecToVector(star)) < radiusDeg
  )
}

/** Folds each companion's names and designations into its double star or brighter neighbor. */
function mergeCompanions(stars) {
  const primaries = stars.filter(({ type }) => type === 'doubleStar')
  for (const star of stars.filter(({ type }) => type === 'star')) {
    const primary = primaries.find((candidate) => isCompanion(candidate, star))
    if (primary) {
      primary.names = [...new Set([...primary.names, ...star.names])]
      primary.letterDesignations.push(...star.letterDesignations)
      primary.catalogNumbers.push(...star.catalogNumbers)
    } else {
      primaries.push(star)
    }
  }
  return primaries
}

/** Returns the stars with a proper name or a Bayer, Flamsteed or lettered variable designation. */
export function buildStarObjects() {
  const stars = readStars()
  applyTable(stars, 'stars.csv', applyNameCorrection)
  applyTable(stars, 'doubleStars.csv', applyDoubleStar)
  applyTable(stars, 'properMotions.csv', applyProperMotion)
  const namedStars = stars.filter((star) => star.names.length + star.letterDesignations.length > 0)
  return mergeCompanions(namedStars).map((star) => ({
    ...star,
    designations: listDesignations(star),
  }))
}
