import { randomUUID } from 'node:crypto'
import { createMemoryStorage } from './memoryStorage'
import { createVirtualClock } from './virtualClock'

/** A complete set of services for `createRuntime` in plain Node. Benchmarks use it too. */
export function createTestServices(overrides = {}) {
  const clock = overrides.clock ?? createVirtualClock()

  return {
    clock,
    lifecycle: { isForeground: () => true, subscribe: () => () => {} },
    storage: createMemoryStorage(),
    system: { createUuid: randomUUID, getAppVersion: () => '1.0.0', openSettings() {} },
    ...overrides,
  }
}
