import * as fc from 'fast-check'
import { createObserver } from '../../../runtime/observer'
import { createTargets } from '../../../runtime/targets'
import { convertAltAzToVector, convertRaDecToVector, getSeparationDeg } from '../../../sky/vectors'
import { loadStores } from '../../../stores/loadStores'
import { createTestServices } from '../../support/testServices'
import { createVirtualClock } from '../../support/virtualClock'

export function createSite(latitude, longitude = 0) {
  return { latitude, longitude, elevationM: 0 }
}

/** Returns `{ targets, stores, services }` over the bundled catalog. `site` may be null. */
export async function loadTargets({ site = createSite(45), time } = {}) {
  const services = createTestServices({ clock: createVirtualClock(time) })
  const stores = await loadStores(services)
  if (site) await stores.settings.getState().updateFields(site)
  const observer = createObserver({ services, stores })
  return { targets: createTargets({ services, stores, observer }), stores, services }
}

/** Evenly spread numbers. `fc.double` would cluster them around zero. */
export function anyNumber(min, max) {
  const stepCount = 1e6
  return fc
    .integer({ min: 0, max: stepCount })
    .map((step) => min + ((max - min) * step) / stepCount)
}

export const anySite = fc.record({
  latitude: anyNumber(-90, 90),
  longitude: anyNumber(-180, 180),
  elevationM: fc.constant(0),
})
export const anyTimeMs = anyNumber(Date.UTC(2026, 0), Date.UTC(2036, 0)).map(Math.round)
export const anyPosition = fc.record({ raDeg: anyNumber(0, 359.999), decDeg: anyNumber(-90, 90) })

export function getRaDecErrorArcsec(vector, expectedPosition) {
  return getSeparationDeg(vector, convertRaDecToVector(expectedPosition)) * 3600
}

export function getAltAzErrorArcsec(vector, altitudeDeg, azimuthDeg) {
  return getSeparationDeg(vector, convertAltAzToVector({ altitudeDeg, azimuthDeg })) * 3600
}
