import { loadStores } from '../stores/loadStores'
import { createBackgroundSolving } from './backgroundSolving'
import { startDiagnostics } from './diagnostics'
import { createFrameSource } from './frameSource'
import { createGps } from './gps'
import { createGuidance } from './guidance'
import { createNightMode } from './nightMode'
import { createObserver } from './observer'
import { createOrientation } from './orientation'
import { createPremium } from './premium'
import { createServers } from './servers'
import { loadBundledSolver } from './solveLoop'
import { createTargets } from './targets'

/** Builds everything that runs outside React, so that it outlives any screen. */
export async function createRuntime(services, loadSolver = loadBundledSolver) {
  const startMonotonicMs = services.clock.getMonotonicMs()
  const stores = await loadStores(services)
  const observer = createObserver({ services, stores })
  const targets = createTargets({ services, stores, observer })
  const frameSource = await createFrameSource({ services, stores })
  const guidance = createGuidance({ services, stores, observer, targets, frameSource, loadSolver })
  const premium = createPremium({ services, stores })
  const servers = createServers({ services, stores, observer, targets, premium, ...guidance })
  const backgroundSolving = createBackgroundSolving({
    services,
    stores,
    frameSource,
    premium,
    ...guidance,
  })
  const gps = createGps({ services, stores })
  const nightMode = createNightMode({ stores, observer })
  const orientation = createOrientation({ services, stores })
  startDiagnostics({ services, stores, startMonotonicMs })

  return {
    services,
    stores,
    observer,
    targets,
    frameSource,
    ...guidance,
    premium,
    servers,
    backgroundSolving,
    gps,
    nightMode,
    orientation,
  }
}
