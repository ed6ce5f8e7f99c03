import { useMemo } from 'react'
import { MS_PER_MINUTE } from '../utils/units'
import { useAppStore } from './useAppStore'
import { useFavoriteIds } from './useFavoriteIds'
import { usePremiumFeature } from './usePremiumFeature'
import { useRuntime } from './useRuntime'
import { useThrottledTimeMs } from './useThrottledTimeMs'

const RANKING_INTERVAL_MS = 10 * MS_PER_MINUTE

/**
 * Returns the ranked `suggestions` for the observer `frame`, and the time of that ranking. It is
 * recomputed every ten minutes, so that rows seldom reorder during a tap.
 */
export function useBestTonight(frame, magLimit) {
  const { rankBestTonight } = useRuntime().targets
  const userObjects = useAppStore('userObjects', (state) => state.userObjects)
  const isUnlocked = usePremiumFeature('bestTonight')
  const favoriteIds = useFavoriteIds()
  const rankedAtMs = useThrottledTimeMs(frame.timeMs, RANKING_INTERVAL_MS)

  const suggestions = useMemo(
    () => rankBestTonight(magLimit, rankedAtMs),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- it reads the site and userObjects
    [rankBestTonight, magLimit, rankedAtMs, frame.site, userObjects]
  )

  return { suggestions, rankedAtMs, isUnlocked, favoriteIds }
}
