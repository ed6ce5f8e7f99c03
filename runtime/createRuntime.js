import { loadStores } from '../stores/loadStores'
import { createFrameSource } from './frameSource'
import { createObserver } from './observer'
import { createOrientation } from './orientation'
import { createPremium } from './premium'
import { createTargets } from './targets'

/** Builds everything that runs outside React, so that it outlives any screen. */
export async function createRuntime(services) {
  const stores = await loadStores(services)
  const observer = createObserver({ services, stores })
  const targets = createTargets({ services, stores, observer })
  const frameSource = await createFrameSource({ services, stores })
  const premium = createPremium({ services, stores })
  const orientation = createOrientation({ services, stores })

  return {
    services,
    stores,
    observer,
    targets,
    frameSource,
    premium,
    orientation,
  }
}
