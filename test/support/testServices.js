import { randomUUID } from 'node:crypto'
import memoizeOne from 'memoize-one'
import { createLocalBackground } from '../../dev/services/localBackground'
import { createLocalBilling } from '../../dev/services/localBilling'
import { createLocalComets } from '../../dev/services/localComets'
import { createLocalDiagnostics } from '../../dev/services/localDiagnostics'
import { createLocalDisplay } from '../../dev/services/localDisplay'
import { createLocalNetwork } from '../../dev/services/localNetwork'
import { loopbackInterfaces } from '../../dev/services/loopbackInterfaces'
import { readStarIndexBytes } from '../../scripts/starIndex/starIndexFile'
import { skyData } from '../../services/skyData'
import { createMemorySockets } from './memorySockets'
import { createMemoryStorage } from './memoryStorage'
import { createVirtualClock } from './virtualClock'

const loadStarIndexBytes = memoizeOne(async () => readStarIndexBytes())

/** A complete set of services for `createRuntime` in plain Node. Benchmarks use it too. */
export function createTestServices(overrides = {}) {
  const clock = overrides.clock ?? createVirtualClock()

  return {
    background: createLocalBackground(),
    billing: { local: createLocalBilling({ clock, storage: createMemoryStorage() }) },
    camera: { getPermission: async () => 'denied' },
    clock,
    comets: createLocalComets({ clock }),
    diagnostics: createLocalDiagnostics(),
    display: createLocalDisplay(),
    haptics: { signalArrival() {} },
    keepAwake: { activate() {}, deactivate() {} },
    lifecycle: { isForeground: () => true, subscribe: () => () => {} },
    location: { getPermission: async () => 'denied' },
    motion: { subscribe: () => () => {} },
    network: createLocalNetwork(),
    networkInterfaces: loopbackInterfaces,
    skyData,
    sockets: createMemorySockets(),
    starIndex: { loadBytes: loadStarIndexBytes },
    storage: createMemoryStorage(),
    system: { createUuid: randomUUID, getAppVersion: () => '1.0.0', openSettings() {} },
    ...overrides,
  }
}
