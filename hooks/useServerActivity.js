import { useAppStore } from './useAppStore'
import { useRuntime } from './useRuntime'
import { useTimeMs } from './useTimeMs'

const REFRESH_INTERVAL_MS = 500

function isRequestCurrent({ kind, refusal, targetId, alignmentId }, current) {
  if (refusal) return true
  return kind === 'slew' ? targetId === current.targetId : alignmentId === current.alignmentId
}

/**
 * Returns what the servers are doing: `position`, `clients`, `lastCommand`, and the `lastRequest`
 * unless the target or the alignment has changed since.
 */
export function useServerActivity() {
  const { servers, aligner } = useRuntime()
  const request = useAppStore('connections', (connections) => connections.lastRequest)
  const targetId = useAppStore('guide', (guide) => guide.session?.targetId)
  const alignmentId = useAppStore('align', (align) => align.undoableAlignmentId)
  useTimeMs(REFRESH_INTERVAL_MS)

  return {
    ...servers.getActivity(),
    lastRequest: request && isRequestCurrent(request, { targetId, alignmentId }) ? request : null,
    undoSync: aligner.undoAlignment,
  }
}
