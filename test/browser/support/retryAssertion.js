import { setTimeout as sleep } from 'node:timers/promises'
import { ACTION_TIMEOUT_MS } from './startApp'

const RETRY_INTERVAL_MS = 50

/** Runs `assertion` until it passes, because a render can follow an action by several frames. */
export async function retryAssertion(assertion) {
  const deadlineMs = performance.now() + ACTION_TIMEOUT_MS
  while (performance.now() < deadlineMs) {
    try {
      return await assertion()
    } catch {
      await sleep(RETRY_INTERVAL_MS)
    }
  }
  return assertion()
}
