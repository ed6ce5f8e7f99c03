import { act } from '@testing-library/react-native'

const STEP_MS = 20

/** Runs `operation`, and advances timers and React until the promise that it returns settles. */
export async function advanceUntilSettled(operation) {
  let promise
  let isSettled = false
  await act(async () => {
    promise = operation()
    Promise.allSettled([promise]).then(() => (isSettled = true))
  })
  while (!isSettled) await act(() => jest.advanceTimersByTimeAsync(STEP_MS))
  return promise
}
