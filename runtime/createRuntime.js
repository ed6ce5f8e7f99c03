import { loadStores } from '../stores/loadStores'
import { createFrameSource } from './frameSource'
import { createGps } from './gps'
import { createNightMode } from './nightMode'
import { createGuidance } from './guidance'
import { createObserver } from './observer'
import { createOrientation } from './orientation'
import { createPremium } from './premium'
import { loadBundledSolver } from './solveLoop'
import { createTargets } from './targets'

/** Builds everything that runs outside React, so that it outlives any screen. */
export async function createRuntime(services, loadSolver = loadBundledSolver) {
  const stores = await loadStores(services)
  const observer = createObserver({ services, stores })
  const targets = createTargets({ services, stores, observer })
  const frameSource = await createFrameSource({ services, stores })
  const guidance = createGuidance({ services, stores, observer, targets, frameSource, loadSolver })
  const premium = createPremium({ services, stores })
  const gps = createGps({ services, stores })
  const nightMode = createNightMode({ stores, observer })
  const orientation = createOrientation({ services, stores })

  return {
    services,
    stores,
    observer,
    targets,
    frameSource,
    ...guidance,
    premium,
    gps,
    nightMode,
    orientation,
  }
}
