import { useFocusEffect } from '@react-navigation/native'
import { useAppStore } from './useAppStore'
import { useRuntime } from './useRuntime'

/** Returns the alignment `candidates` in view, the selected `star`, its `rival`, and `selectStar`. */
export function useAlignmentStars() {
  const { aligner } = useRuntime()
  const candidates = useAppStore('solve', () => aligner.getCandidates())
  const [selectedId, rivalId] = useAppStore('align', (align) => [
    align.selectedTargetId,
    align.rivalTargetId,
  ])

  useFocusEffect(aligner.beginAlignment)

  function findCandidate(targetId) {
    return candidates.find(({ target }) => target.id === targetId) ?? null
  }

  return {
    candidates,
    star: findCandidate(selectedId),
    rival: findCandidate(rivalId),
    selectStar: aligner.selectTarget,
  }
}
