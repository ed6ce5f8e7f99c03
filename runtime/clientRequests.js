// Long enough to walk from the laptop to the phone and still find Undo.
const RECENT_DURATION_MS = 20_000

/**
 * Returns `publishRequest(request)`, which sets `stores.connections.lastRequest`. An accepted slew
 * is withdrawn when the target changes, and an accepted sync once it can no longer be undone.
 */
export function createRequestPublisher({ services: { clock }, stores }) {
  let timerId

  function updateRequest(getNextRequest) {
    const { lastRequest } = stores.connections.getState()
    const nextRequest = lastRequest && getNextRequest(lastRequest)
    if (nextRequest !== lastRequest) stores.connections.setState({ lastRequest: nextRequest })
  }

  function isInEffect({ kind, targetId, alignmentId }) {
    return kind === 'slew'
      ? targetId === stores.guide.getState().session?.targetId
      : alignmentId === stores.align.getState().undoableAlignmentId
  }

  function withdrawSupersededRequest() {
    updateRequest((request) => (request.refusal || isInEffect(request) ? request : null))
  }

  stores.guide.subscribe(withdrawSupersededRequest)
  stores.align.subscribe(withdrawSupersededRequest)

  return function publishRequest(request) {
    stores.connections.setState({ lastRequest: { ...request, isRecent: true } })
    clock.clearTimeout(timerId)
    timerId = clock.setTimeout(
      () => updateRequest((lastRequest) => ({ ...lastRequest, isRecent: false })),
      RECENT_DURATION_MS
    )
  }
}
