/**
 * Settles as `promise` does, or rejects with an error named `TimeoutError` once `timeoutMs` has
 * passed on the `clock` service. The work behind `promise` is not cancelled.
 */
export function withTimeout(promise, timeoutMs, clock) {
  let timerId
  const timeout = new Promise((_resolve, reject) => {
    timerId = clock.setTimeout(() => {
      const error = new Error(`Timed out after ${timeoutMs} ms`)
      error.name = 'TimeoutError'
      reject(error)
    }, timeoutMs)
  })
  return Promise.race([promise, timeout]).finally(() => clock.clearTimeout(timerId))
}
