import { useAppStore } from './useAppStore'
import { useRuntime } from './useRuntime'
import { useTimeMs } from './useTimeMs'

const REFRESH_INTERVAL_MS = 500

/** Returns what the servers are doing: `position`, `clients`, `lastCommand` and `lastRequest`. */
export function useServerActivity() {
  const { servers, aligner } = useRuntime()
  const lastRequest = useAppStore('connections', (connections) => connections.lastRequest)
  useTimeMs(REFRESH_INTERVAL_MS)

  return { ...servers.getActivity(), lastRequest, undoSync: aligner.undoAlignment }
}
