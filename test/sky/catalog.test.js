import { skyData } from '../../services/skyData'
import { createSearchIndex } from '../../sky/searchIndex'
import { TARGET_TYPES, isPlanetOrMoon } from '../../sky/targetTypes'
import { getRaDecErrorArcsec, loadTargets } from './support/skyTestSetup'

let targets
let catalog

beforeAll(async () => {
  targets = (await loadTargets()).targets
  catalog = targets.getCatalog()
})

function listDesignations(pattern) {
  return catalog.flatMap(({ designations }) => designations).filter((text) => pattern.test(text))
}

function listRepeats(values) {
  const sorted = values.toSorted()
  return sorted.filter((value, index) => value === sorted[index - 1])
}

test.each([
  ['M', 110],
  ['C', 109],
])('holds %s1 to number %d', (prefix, count) => {
  const expected = Array.from({ length: count }, (_, index) => `${prefix}${index + 1}`)
  expect(new Set(listDesignations(new RegExp(`^${prefix}\\d+$`)))).toEqual(new Set(expected))
})

test('holds over 12,000 NGC and IC numbers', () => {
  expect(listDesignations(/^(NGC|IC) \d/).length).toBeGreaterThan(12000)
})

test('holds over 50 double stars, each with its separation and companion', () => {
  const doubles = catalog.filter(({ type }) => type === 'doubleStar')
  expect(doubles.length).toBeGreaterThan(50)
  expect(doubles.every((star) => star.separationArcsec > 0 && star.companionMagnitude > 0)).toBe(
    true
  )
})

test.each(['id', 'name'])('no two targets have the same %s', (field) => {
  expect(listRepeats(catalog.map((target) => target[field]))).toEqual([])
})

test('only the Double Cluster shares a designation', () => {
  expect(listRepeats(listDesignations(/./))).toEqual(['C14'])
})

test('every fixed target is complete', () => {
  const isComplete = (target) =>
    TARGET_TYPES.includes(target.type) &&
    [1, 2, 3, 4, 5].includes(target.interest) &&
    target.raDeg >= 0 &&
    target.raDeg < 360 &&
    Math.abs(target.decDeg) < 90 &&
    target.constellation !== null
  expect(catalog.filter((target) => !isPlanetOrMoon(target) && !isComplete(target))).toEqual([])
})

test.each([
  ['M10', 6.6],
  ['M15', 6.4],
  ['M49', 8.4],
  ['M91', 10.2],
  ['NGC185', 9.2],
  ['NGC246', 10.9],
  ['NGC1600', 11],
  ['NGC4755', 4.2],
  ['NGC4825', 11.6],
  ['IC2602', 1.9],
])('%s, wrong or missing in the source, has a magnitude near %d', (id, expectedMagnitude) => {
  expect(targets.findTarget(id).magnitude).toBeCloseTo(expectedMagnitude, 0)
})

test('no galaxy under 2′ claims magnitude 10 or brighter', () => {
  const implausible = catalog.filter(
    ({ type, magnitude, sizeArcmin }) =>
      type === 'galaxy' && magnitude !== null && magnitude <= 10 && sizeArcmin < 2
  )
  expect(implausible).toEqual([])
})

test('the bundled search index is the one that the current code builds', () => {
  const bundledText = JSON.stringify(skyData.loadCatalogData().searchIndex)
  expect(JSON.stringify(createSearchIndex(catalog)) === bundledText).toBe(true)
})

describe('the chart', () => {
  test('has its stars brightest first, down to magnitude 8', () => {
    const { starMagnitudes } = targets.getChartData()
    expect(starMagnitudes.some((magnitude, index) => magnitude < starMagnitudes[index - 1])).toBe(
      false
    )
    expect(starMagnitudes.at(-1)).toBe(8)
  })

  test('has each name at the star that the catalog gives it', () => {
    const { starNames, starVectors } = targets.getChartData()
    const targetsByName = new Map(catalog.map((target) => [target.name, target]))
    const errorsArcsec = starNames.map(({ starIndex, name }) =>
      getRaDecErrorArcsec(starVectors.subarray(3 * starIndex), targetsByName.get(name))
    )
    expect(errorsArcsec.length).toBeGreaterThan(300)
    expect(Math.max(...errorsArcsec)).toBeLessThan(1)
  })
})
