import { selectAnnouncedRequest } from '../stores/connectionsStore'
import { useAppStore } from './useAppStore'
import { useRuntime } from './useRuntime'

/** Returns the props of RequestNotice. */
export function useRequestNotice() {
  const { aligner } = useRuntime()
  const request = useAppStore('connections', selectAnnouncedRequest)
  return { request, onUndoSync: aligner.undoAlignment }
}
