import { createAlignStore } from './alignStore'
import { createCameraStore, loadCameraFocusStore } from './cameraStore'
import { createConnectionsStore, loadServerSettingsStore } from './connectionsStore'
import { loadEntitlementStore } from './entitlementStore'
import { loadFavoritesStore } from './favoritesStore'
import { createGpsStore } from './gpsStore'
import { loadGuideStore } from './guideStore'
import { loadLensStore } from './lensStore'
import { loadObservationDraftsStore } from './observationDraftsStore'
import { createObservationsStore } from './observationsStore'
import { createRepository } from './repository'
import { loadSettingsStore } from './settingsStore'
import { createSolveStore } from './solveStore'
import { loadTelescopesStore } from './telescopesStore'
import { loadUserObjectsStore } from './userObjectsStore'

/** Reads persisted state and creates every store. The app paints only after this resolves. */
export async function loadStores(services) {
  const repository = createRepository(services)

  return {
    repository,
    align: createAlignStore(),
    camera: createCameraStore(),
    cameraFocus: await loadCameraFocusStore(repository),
    connections: createConnectionsStore(),
    entitlement: await loadEntitlementStore(repository, services),
    favorites: await loadFavoritesStore(repository, services),
    gps: createGpsStore(),
    guide: await loadGuideStore(repository),
    lens: await loadLensStore(repository),
    observationDrafts: await loadObservationDraftsStore(repository),
    observations: createObservationsStore(repository),
    serverSettings: await loadServerSettingsStore(repository),
    settings: await loadSettingsStore(repository),
    solve: createSolveStore(),
    telescopes: await loadTelescopesStore(repository, services),
    userObjects: await loadUserObjectsStore(repository, services),
  }
}
