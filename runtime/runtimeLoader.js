import { createRuntime } from './createRuntime'

/** Returns `loadRuntime()`, which builds the runtime once, and tries again only after a failure. */
export function createRuntimeLoader(services) {
  let runtimePromise = null

  return function loadRuntime() {
    runtimePromise ??= createRuntime(services).catch((error) => {
      runtimePromise = null
      throw error
    })
    return runtimePromise
  }
}
