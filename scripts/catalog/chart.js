import { createPosition, readCelestialData } from './sourceFiles'

function convertToColumns(coordinatesList) {
  const positions = coordinatesList.map(createPosition)
  return {
    raDeg: positions.map(({ raDeg }) => raDeg),
    decDeg: positions.map(({ decDeg }) => decDeg),
  }
}

function listLineEnds() {
  return readCelestialData('constellations.lines.json')
    .features.flatMap(({ geometry }) => geometry.coordinates)
    .flatMap((line) => line.slice(1).flatMap((end, index) => [line[index], end]))
}

/** Returns the sky chart's stars to magnitude 8 and its lines. Names are `starObjects`' own. */
export function buildChart(starObjects) {
  const namesById = new Map(starObjects.map(({ id, names }) => [id, names[0]]))
  const stars = readCelestialData('stars.8.json').features.toSorted(
    (first, second) => first.properties.mag - second.properties.mag
  )

  return {
    stars: {
      ...convertToColumns(stars.map(({ geometry }) => geometry.coordinates)),
      magnitude: stars.map(({ properties }) => properties.mag),
    },
    starNames: stars
      .map(({ id }, starIndex) => ({ starIndex, name: namesById.get(`HIP${id}`) }))
      .filter(({ name }) => name),
    lineEnds: convertToColumns(listLineEnds()),
  }
}
