import { useAppStore } from './useAppStore'

/** Returns the Set of the favorites' target ids. */
export function useFavoriteIds() {
  return useAppStore(
    'favorites',
    ({ favorites }) => new Set(favorites.map((item) => item.targetId))
  )
}
