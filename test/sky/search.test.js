import * as fc from 'fast-check'
import { createObserverFrame } from '../../sky/observerFrame'
import { getTargetAltAz, getTargetMagnitude } from '../../sky/targetPosition'
import { createSite, loadTargets } from './support/skyTestSetup'

const TIME = '2027-01-07T21:00Z'
const ORBIT = { e: 1, q: 0.4, i: 139, om: 21, w: 308, tp: 2460581 }
const IMPOSSIBLE_FILTERS = { types: ['comet'], magLimit: -30, favoriteIds: new Set() }
let targets

beforeAll(async () => {
  const setup = await loadTargets({ time: TIME })
  const { addUserObject } = setup.stores.userObjects.getState()
  addUserObject({ kind: 'comet', name: 'C/2023 A3 (Tsuchinshan-ATLAS)', orbit: ORBIT })
  addUserObject({ kind: 'custom', name: 'Квазар 3C 273', raDeg: 187.28, decDeg: 2.05 })
  targets = setup.targets
})

function listMatches(query, filters) {
  return targets.searchTargets(query, filters).targets
}

function searchIds(query, filters) {
  return listMatches(query, filters).map(({ id }) => id)
}

describe.each([
  ['M31', ['M 31', 'm31', 'M-31', ' M031 ', 'NGC0224', 'ngc 224', 'n224', 'Messier 31', '31']],
  ['M31', ['andromeda', 'galaxy andromeda', 'm31 galaxy', 'UGC 454', 'andromida', 'mesier 31']],
  ['NGC869', ['Caldwell 14', 'c14', 'the double cluster', 'h persei']],
  ['HIP71683', ['alpha cen', 'α Cen', 'α¹ Cen', 'alf cen', 'Alpha Centauri', 'Toliman']],
  ['HIP27989', ['Bételgeuse', 'betelguese', '58 Ori', 'orionis alpha', 'HD 39801']],
  ['NGC6543', ["Cat's Eye", 'cat’s eye', 'cats eye', 'catseye']],
  ['M27', ['dumbbell', 'dumbell', 'dumb-bell']],
  ['M45', ['plieades', 'seven sisters', 'Melotte 22']],
  ['M57', ['ring', 'nebula ring']],
  ['NGC104', ['47 Tuc', '47 tucanae']],
  ['NGC5139', ['omega cen', 'ω Centauri']],
  ['NGC4486B', ['NGC 4486B', 'ngc 4486 b', '4486b']],
  ['M31', ['andromeda nebula', 'Messier object 31', 'NGC no. 224', 'ndromeda']],
  ['NGC869', ['h and chi', 'h+chi persei']],
  ['NGC7000', ['ngc7000', 'NGC-7000', 'NGC 7,000', 'NGC 7.000', 'c20', 'north america']],
  ['HIP32349', ['α CMa', 'a cma', 'alph canis majoris', 'sirus', 'sirrius', 'Sirius B']],
  ['HIP91919', ['eps lyr', 'e lyr', 'ϵ Lyrae', 'double double']],
  ['HIP95947', ['albireo', 'alberio', 'beta cygni']],
  ['HIP91262', ['vega', 'wega']],
  ['Saturn', ['saturn', 'SAT', 'satrun']],
])('%s is the first result', (expectedId, queries) => {
  test.each(queries)('of "%s"', (query) => {
    expect(searchIds(query)[0]).toBe(expectedId)
  })
})

test('M3 comes before M31', () => {
  expect(searchIds('M3').slice(0, 2)).toEqual(['M3', 'M31'])
})

test.each([
  ['NGC 2244', 'NGC2244'],
  ['NGC 2239', 'NGC2244'],
  ['M40', 'M40'],
  ['IC 1396', 'IC1396'],
  ['Neptune', 'Neptune'],
])('the exact designation "%s" beats the filters', (query, expectedId) => {
  expect(searchIds(query, IMPOSSIBLE_FILTERS)).toEqual([expectedId])
})

test('any target is found by each of its names and designations, whatever the filters', () => {
  const catalog = targets.getCatalog()
  const sample = catalog.filter(({ interest }, index) => interest > 2 || index % 100 === 0)
  const unfoundLabels = sample.flatMap(({ id, name, otherNames, designations }) =>
    [name, ...otherNames, ...designations].filter(
      (label) => !searchIds(label, IMPOSSIBLE_FILTERS).includes(id)
    )
  )
  expect(unfoundLabels).toEqual([])
})

test('a type and a constellation list those objects, best first', () => {
  expect(searchIds('globulars in hercules')).toEqual(['M13', 'M92', 'NGC6229'])
})

test.each([
  ['m81 m82', ['M81', 'M82']],
  ['M81/82', ['M81', 'M82']],
  ['ngc 869 and 884', ['NGC869', 'NGC884']],
  ['Mizar & Alcor', ['HIP65378', 'HIP65477']],
])('the list "%s" finds each of its targets', (query, expectedIds) => {
  expect(searchIds(query)).toEqual(expectedIds)
})

test('an asterism stands for its constellation', () => {
  expect(searchIds('galaxies in the big dipper')).toEqual(searchIds('galaxies uma'))
})

test('hiddenCount counts the matches that the filters leave out', () => {
  expect(targets.searchTargets('globulars in hercules', { magLimit: 7 }).hiddenCount).toBe(1)
})

test.each(['M111', 'NGC 9999', 'Abell 39', 'qzxv', '???'])('"%s" finds nothing', (query) => {
  expect(searchIds(query)).toEqual([])
})

test('any text gives a list without repeats', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (query) => {
      const ids = searchIds(query)
      expect(new Set(ids).size).toBe(ids.length)
    }),
    { examples: [['constructor'], ['__proto__ 1'], ['a '.repeat(50000)]] }
  )
})

test.each(['C/2023 A3', '2023 a3', 'tsuchinshan', 'c2023 atlas', 'квазар', '3c273'])(
  'an own target is found by "%s"',
  (query) => {
    expect(listMatches(query)[0].isUserObject).toBe(true)
  }
)

describe('with no query', () => {
  test('own targets come first, then showpieces that the site can see', () => {
    const results = listMatches('').slice(0, 22)
    expect(results.slice(0, 2).every(({ isUserObject }) => isUserObject)).toBe(true)
    expect(results.slice(2).every(({ interest, decDeg }) => interest === 5 && decDeg > -35)).toBe(
      true
    )
  })

  test('the type filter keeps only those types', () => {
    expect(searchIds('', { types: ['planet', 'moon'] })).toHaveLength(8)
  })

  test('the magnitude limit keeps bright targets and own targets with no magnitude', () => {
    const magnitudes = listMatches('', { magLimit: 5 }).map((target) =>
      getTargetMagnitude(target, Date.parse(TIME))
    )
    expect(Math.max(...magnitudes)).toBe(5)
    expect(magnitudes.filter((magnitude) => magnitude === null)).toHaveLength(2)
  })

  test('the horizon filter agrees with the displayed altitude', () => {
    const frame = createObserverFrame(createSite(45), Date.parse(TIME))
    const expectedIds = listMatches('')
      .filter((target) => getTargetAltAz(target, frame).altitudeDeg >= 0)
      .map(({ id }) => id)
    expect(searchIds('', { isAboveHorizon: true }).sort()).toEqual(expectedIds.sort())
  })

  test('above the horizon, a showpiece at 3° comes after a lesser target at 60°', () => {
    const ids = searchIds('', { isAboveHorizon: true })
    expect(ids.filter((id) => ['NGC253', 'M1'].includes(id))).toEqual(['M1', 'NGC253'])
  })

  test('the horizon filter is ignored with no location', async () => {
    const setup = await loadTargets({ site: null })
    const results = setup.targets.searchTargets('', { isAboveHorizon: true }).targets
    expect(results.length).toBe(setup.targets.getCatalog().length)
  })

  test('the favorites filter keeps only those ids', () => {
    expect(searchIds('', { favoriteIds: new Set(['M1', 'Mars', 'gone']) })).toEqual(['Mars', 'M1'])
  })

  test('the own-targets filter keeps only those', () => {
    expect(searchIds('', { isOwnOnly: true })).toHaveLength(2)
  })
})
