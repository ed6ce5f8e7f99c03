import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { getAngleDeg } from '../../dev/simulator/geometry'
import { createSky } from '../../dev/simulator/sky'
import altAzTable from '../sky/tables/altaz.json'
import bodyTable from '../sky/tables/bodies.json'

const SIMULATOR_DIRECTORY = path.join(__dirname, '../../dev/simulator')

function getWorstErrorArcsec({ cases }) {
  const errorsDeg = cases
    .filter((row) => row.expect.altRefractedDeg !== null)
    .map(({ site, utc, star, body, expect: { altRefractedDeg, azDeg } }) => {
      const sky = createSky(site, Date.parse(utc))
      const expected = sky.getDirection({ altitudeDeg: altRefractedDeg, azimuthDeg: azDeg })
      return getAngleDeg(sky.getDirection(body ?? star), expected)
    })
  return Math.max(...errorsDeg) * 3600
}

test('stars stand where the reference table puts them, with refraction', () => {
  expect(getWorstErrorArcsec(altAzTable)).toBeLessThan(60)
})

test('the Sun, Moon and planets stand where the reference table puts them', () => {
  expect(getWorstErrorArcsec(bodyTable)).toBeLessThan(75)
})

test.each([
  ['Arcturus', { raDeg: 213.9153, decDeg: 19.1824 }, 62],
  ['Sirius', { raDeg: 101.2872, decDeg: -16.7161 }, 36],
])('%s has left its catalog position by 2027', (name, catalogPosition, expectedArcsec) => {
  const sky = createSky({ latitude: 0, longitude: 0 }, Date.parse('2027-01-07T03:30:00Z'))
  const shiftDeg = getAngleDeg(sky.getDirection(name), sky.getDirection(catalogPosition))

  expect(shiftDeg * 3600).toBeCloseTo(expectedArcsec, 0)
})

test('the simulator imports nothing from the app', () => {
  const importingFiles = readdirSync(SIMULATOR_DIRECTORY).filter((name) =>
    readFileSync(path.join(SIMULATOR_DIRECTORY, name), 'utf8').includes("from '../")
  )

  expect(importingFiles).toEqual([])
})
