import { useMemo, useState } from 'react'
import { useAppStore } from './useAppStore'
import { useFavoriteIds } from './useFavoriteIds'
import { useObserverFrame } from './useObserverFrame'
import { useRuntime } from './useRuntime'

/**
 * The Catalog's query, filters and matching `targets`. `collection` is `all`, `favorites` or
 * `own`. The filters apply to `all` only, so that a saved target never seems to be missing.
 * `hiddenCount` is the number of the query's matches that the filters leave out.
 */
export function useCatalogSearch() {
  const { searchTargets } = useRuntime().targets
  const { timeMs, frame } = useObserverFrame()
  const favoriteIds = useFavoriteIds()
  const userObjects = useAppStore('userObjects', (state) => state.userObjects)
  const magLimit = useAppStore('settings', (settings) => settings.magLimit)
  const [collection, setCollection] = useState('all')
  const [query, setQuery] = useState('')
  const [filterChanges, setFilterChanges] = useState({})
  const [areFiltersBypassed, setAreFiltersBypassed] = useState(false)

  const filters = useMemo(
    () => ({ types: [], magLimit, isAboveHorizon: true, ...filterChanges }),
    [magLimit, filterChanges]
  )

  const matches = useMemo(() => {
    if (collection !== 'all') {
      const scope = collection === 'own' ? { isOwnOnly: true } : { favoriteIds }
      return { targets: searchTargets(query, scope), hiddenCount: 0 }
    }
    const targets = searchTargets(query, areFiltersBypassed ? {} : filters)
    const hiddenCount = query.trim() ? searchTargets(query, {}).length - targets.length : 0
    return { targets, hiddenCount }
    // eslint-disable-next-line react-hooks/exhaustive-deps -- searchTargets reads userObjects
  }, [
    searchTargets,
    collection,
    query,
    filters,
    areFiltersBypassed,
    favoriteIds,
    frame,
    userObjects,
  ])

  function changeQuery(text) {
    setQuery(text)
    if (text === '') setAreFiltersBypassed(false)
  }

  function changeCollection(value) {
    setCollection(value)
    changeQuery('')
  }

  function changeFilters(changes) {
    setFilterChanges({ ...filterChanges, ...changes })
    setAreFiltersBypassed(false)
  }

  return {
    ...matches,
    collection,
    query,
    filters,
    favoriteIds,
    timeMs,
    frame,
    changeCollection,
    changeQuery,
    changeFilters,
    showHiddenMatches: () => setAreFiltersBypassed(true),
  }
}
