import { loadStores } from '../stores/loadStores'
import { createObserver } from './observer'

/** Builds everything that runs outside React, so that it outlives any screen. */
export async function createRuntime(services) {
  const stores = await loadStores(services)
  const observer = createObserver({ services, stores })

  return {
    services,
    stores,
    observer,
  }
}
