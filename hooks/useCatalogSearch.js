import { useDeferredValue, useMemo, useState } from 'react'
import { MS_PER_MINUTE } from '../utils/units'
import { useAppStore } from './useAppStore'
import { useFavoriteIds } from './useFavoriteIds'
import { useObserverFrame } from './useObserverFrame'
import { useRuntime } from './useRuntime'
import { useThrottledTimeMs } from './useThrottledTimeMs'

// Each target that rises or sets shifts the rows below it, so the list is not refiltered often.
const REFILTER_INTERVAL_MS = 2 * MS_PER_MINUTE

/**
 * The Catalog's query, filters and matching `targets`. `collection` is `all`, `favorites` or
 * `own`. The filters apply to `all` only, so that a saved target never seems to be missing.
 * `hiddenCount` is the number of the query's matches that the filters leave out.
 */
export function useCatalogSearch() {
  const { searchTargets } = useRuntime().targets
  const { timeMs, site, frame } = useObserverFrame()
  const filteredAtMs = useThrottledTimeMs(timeMs, REFILTER_INTERVAL_MS)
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

  // The field shows a keystroke before the rows and the detail pane catch up with it.
  const matchedQuery = useDeferredValue(query).trim()

  function findMatches() {
    if (collection !== 'all') {
      const scope = collection === 'own' ? { isOwnOnly: true } : { favoriteIds }
      return { ...searchTargets(matchedQuery, scope), hiddenCount: 0 }
    }
    return searchTargets(matchedQuery, areFiltersBypassed ? {} : filters)
  }

  const matches = useMemo(
    () => findMatches(),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- searchTargets reads the last three
    [
      collection,
      matchedQuery,
      filters,
      areFiltersBypassed,
      favoriteIds,
      userObjects,
      site,
      filteredAtMs,
    ]
  )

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
    matchedQuery,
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
