import { useFocusEffect } from '@react-navigation/native'
import { useAppStore } from './useAppStore'
import { useRuntime } from './useRuntime'

/** Returns the alignment `candidates` in view, the selected `star`, its `neighbor`, and `selectStar`. */
export function useAlignmentStars() {
  const { aligner } = useRuntime()
  const candidates = useAppStore('solve', () => aligner.getCandidates())
  const [selectedId, neighborId] = useAppStore('align', (align) => [
    align.selectedTargetId,
    align.neighborTargetId,
  ])

  useFocusEffect(aligner.beginAlignment)

  function findCandidate(targetId) {
    return candidates.find(({ target }) => target.id === targetId) ?? null
  }

  return {
    candidates,
    star: findCandidate(selectedId),
    neighbor: findCandidate(neighborId),
    selectStar: aligner.selectTarget,
  }
}
