import { useReducer } from 'react'
import { getTargetRaDec } from '../sky/targetPosition'
import { getNightStartMs } from '../utils/observationNights'
import { useAppStore } from './useAppStore'
import { useEyepieceView } from './useEyepieceView'
import { useFavoriteIds } from './useFavoriteIds'
import { useLastObservedAt, useObservations } from './useObservations'
import { useObserverFrame } from './useObserverFrame'
import { useOpenScreen } from './useOpenScreen'
import { useRuntime } from './useRuntime'
import { useVisibility } from './useVisibility'

/** Everything that Target detail shows about `target`, and its `actions`. */
export function useTargetDetail(target) {
  const { guide, stores } = useRuntime()
  const openScreen = useOpenScreen()
  const { timeMs, site, frame } = useObserverFrame()
  const visibility = useVisibility(target, frame)
  const eyepieceView = useEyepieceView(target, timeMs)
  const isFavorite = useFavoriteIds().has(target.id)
  const lastObservedAt = useLastObservedAt(target.id)
  const angleUnit = useAppStore('settings', (settings) => settings.angleUnit)
  const [, refreshRefusal] = useReducer((count) => count + 1, 0)
  useObservations()

  // The target can set between the last refresh and the tap.
  function startGuiding() {
    const refusal = guide.startGuiding(target.id)
    if (refusal) refreshRefusal()
    else openScreen('Guide')
  }

  function toggleFavorite() {
    const { addFavorite, removeFavorite } = stores.favorites.getState()
    if (isFavorite) removeFavorite(target.id)
    else addFavorite(target.id)
  }

  return {
    target,
    timeMs,
    raDec: getTargetRaDec(target, site, timeMs),
    angleUnit,
    visibility,
    eyepieceView,
    isFavorite,
    lastObservedAt,
    isLoggedTonight: lastObservedAt >= getNightStartMs(timeMs),
    refusal: guide.checkTarget(target),
    actions: {
      startGuiding,
      toggleFavorite,
      logObservation: () => openScreen('ObservationForm', { targetId: target.id }),
      editTarget: () => openScreen('UserObjectForm', { userObjectId: target.id }),
      openSettings: () => openScreen('Settings'),
    },
  }
}
