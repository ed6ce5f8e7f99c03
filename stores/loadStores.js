import { createCameraStore, loadCameraFocusStore } from './cameraStore'
import { loadEntitlementStore } from './entitlementStore'
import { createGpsStore } from './gpsStore'
import { createRepository } from './repository'
import { loadSettingsStore } from './settingsStore'
import { loadTelescopesStore } from './telescopesStore'
import { loadUserObjectsStore } from './userObjectsStore'

/** Reads persisted state and creates every store. The app paints only after this resolves. */
export async function loadStores(services) {
  const repository = createRepository(services)

  return {
    repository,
    camera: createCameraStore(),
    cameraFocus: await loadCameraFocusStore(repository),
    entitlement: await loadEntitlementStore(repository, services),
    gps: createGpsStore(),
    settings: await loadSettingsStore(repository),
    telescopes: await loadTelescopesStore(repository, services),
    userObjects: await loadUserObjectsStore(repository, services),
  }
}
