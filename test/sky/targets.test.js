import * as fc from 'fast-check'
import { createObserverFrame } from '../../sky/observerFrame'
import { createPositionTargetId } from '../../sky/positionTarget'
import { getTargetVector } from '../../sky/targetPosition'
import { convertRaDecToVector } from '../../sky/vectors'
import { loadStores } from '../../stores/loadStores'
import { anyPosition, createSite, getRaDecErrorArcsec, loadTargets } from './support/skyTestSetup'

const QUASAR = { kind: 'custom', name: '3C 273', raDeg: 187.278, decDeg: 2.052 }
const COMET = {
  kind: 'comet',
  name: 'Sample',
  orbit: { e: 0.8, q: 0.3, i: 11, om: 334, w: 187, tp: 2461446.7 },
}
const frame = createObserverFrame(createSite(45), Date.parse('2027-01-07T21:00Z'))
let targets
let stores
let services

beforeEach(async () => {
  ;({ targets, stores, services } = await loadTargets())
})

function getUserObjectsState() {
  return stores.userObjects.getState()
}

describe('findTarget', () => {
  test('rebuilds bare coordinates from their id', () => {
    fc.assert(
      fc.property(anyPosition, (position) => {
        const target = targets.findTarget(createPositionTargetId(position))
        expect(getRaDecErrorArcsec(getTargetVector(target, frame), position)).toBeLessThan(0.1)
      })
    )
  })

  test('follows an edit of an own target', () => {
    const { id } = getUserObjectsState().addUserObject(QUASAR)
    expect(targets.findTarget(id)).toMatchObject({ type: 'custom', raDeg: QUASAR.raDeg })
    getUserObjectsState().updateUserObject(id, COMET)
    expect(targets.findTarget(id)).toMatchObject({ type: 'comet', raDeg: null })
  })

  test('gives null for a deleted own target', () => {
    const { id } = getUserObjectsState().addUserObject(QUASAR)
    getUserObjectsState().deleteUserObject(id)
    expect(targets.findTarget(id)).toBeNull()
  })
})

describe('findTargetAt', () => {
  test.each(['M51', 'NGC5195', 'Jupiter', 'HIP69673'])('finds %s at its own position', (id) => {
    const vector = getTargetVector(targets.findTarget(id), frame)
    expect(targets.findTargetAt(vector, 0.1, frame).id).toBe(id)
  })

  test('gives null in empty sky', () => {
    const vector = convertRaDecToVector({ raDeg: 100, decDeg: 80 })
    expect(targets.findTargetAt(vector, 0.05, frame)).toBeNull()
  })
})

test('alignment targets are bright named stars and naked-eye planets', () => {
  const names = targets.getAlignmentTargets().map(({ name }) => name)
  const candidates = ['Arcturus', 'Polaris', 'Acrux', 'Jupiter', 'Moon', 'Neptune', 'Alcor']
  expect(candidates.filter((name) => names.includes(name))).toEqual(candidates.slice(0, 4))
})

describe('own targets', () => {
  test('come back after a restart', async () => {
    const comet = getUserObjectsState().addUserObject(COMET)
    await stores.repository.flushWrites()
    const reloadedStores = await loadStores(services)
    expect(reloadedStores.userObjects.getState().userObjects).toEqual([comet])
  })

  test('refuse an impossible orbit', () => {
    const orbit = { ...COMET.orbit, q: 0 }
    expect(() => getUserObjectsState().addUserObject({ ...COMET, orbit })).toThrow()
    expect(getUserObjectsState().userObjects).toEqual([])
  })
})
