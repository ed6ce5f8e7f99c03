/**
 * Builds the `start`, `captureFrame` and `stop` that both real adapters share.
 * `openStream()` takes the camera and returns `{ applySettings, captureFrame, close }`.
 */
export function createAdapter(openStream, clock) {
  // Null while stopped.
  let session = null
  const pendingRejects = new Set()

  /** A native promise may never settle once its camera has closed. */
  function rejectOnStop(promise) {
    return new Promise((resolve, reject) => {
      pendingRejects.add(reject)
      promise.then(resolve, reject).then(() => pendingRejects.delete(reject))
    })
  }

  function assertRunning(expectedSession) {
    if (!session || session !== expectedSession) throw new Error('The camera adapter is stopped')
  }

  /** Callers share the capture in progress, because a camera takes one frame at a time. */
  function joinCapture(currentSession) {
    assertRunning(currentSession)
    currentSession.capture ??= currentSession.stream.captureFrame().finally(() => {
      currentSession.capture = null
    })
    return rejectOnStop(currentSession.capture)
  }

  return {
    /** Opens the camera if need be. No frame that began before this call is delivered after it. */
    async start(settings) {
      session ??= { stream: openStream(), lastStart: Promise.resolve() }
      const currentSession = session
      session.lastStart = session.lastStart.then(async () => {
        await currentSession.stream.applySettings(settings)
        currentSession.startedMonotonicMs = clock.getMonotonicMs()
      })
      await rejectOnStop(session.lastStart)
    },

    async captureFrame() {
      const currentSession = session
      let frame
      do {
        frame = await joinCapture(currentSession)
      } while (frame.startMonotonicMs < currentSession.startedMonotonicMs)
      return frame
    },

    async stop() {
      const stream = session?.stream
      session = null
      for (const reject of pendingRejects) reject(new Error('The camera adapter was stopped'))
      pendingRejects.clear()
      await stream?.close()
    },
  }
}
