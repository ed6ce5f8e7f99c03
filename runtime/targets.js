import memoizeOne from 'memoize-one'
import { rankSuggestions } from '../sky/bestTonight'
import { decodeCatalog } from '../sky/catalogColumns'
import { decodeChartData } from '../sky/chartData'
import { parsePositionTargetId } from '../sky/positionTarget'
import { searchCollections } from '../sky/search'
import { createTargetCollection, findNearestTarget } from '../sky/targetCollection'
import { isAlignmentTarget } from '../sky/targetTypes'
import { convertUserObjectToTarget } from '../sky/userObjectSchema'

/** Everything that can be guided to: the bundled catalog, the user's objects and bare positions. */
export function createTargets({ services, stores, observer }) {
  const getCatalogCollection = memoizeOne(() => {
    const data = services.skyData.loadCatalogData()
    return createTargetCollection(decodeCatalog(data), data.searchIndex)
  })
  const createUserCollection = memoizeOne((userObjects) =>
    createTargetCollection(userObjects.map(convertUserObjectToTarget))
  )

  function getCatalog() {
    return getCatalogCollection().targets
  }

  function getCollections() {
    return [createUserCollection(stores.userObjects.getState().userObjects), getCatalogCollection()]
  }

  return {
    getCatalog,
    getAlignmentTargets: memoizeOne(() => getCatalog().filter(isAlignmentTarget)),
    getChartData: memoizeOne(() => decodeChartData(services.skyData.loadChartData())),

    /** Returns null when the target no longer exists. */
    findTarget(id) {
      const [userCollection, catalogCollection] = getCollections()
      return (
        userCollection.findById(id) ??
        parsePositionTargetId(id) ??
        catalogCollection.findById(id) ??
        null
      )
    },

    findTargetAt(j2000Vector, radiusDeg, frame) {
      return findNearestTarget(getCollections(), j2000Vector, radiusDeg, frame)
    },

    /**
     * Returns `{ targets, hiddenCount }`.
     * `filters`: `{ types, magLimit, isAboveHorizon, favoriteIds, isOwnOnly }`, each optional.
     */
    searchTargets(query, filters = {}) {
      const timeMs = observer.getTimeMs()
      const frame = observer.getObserverFrame(timeMs)
      return searchCollections(getCollections(), query, filters, { frame, timeMs })
    },

    rankBestTonight(magLimit, timeMs) {
      const frame = observer.getObserverFrame(timeMs)
      return frame ? rankSuggestions(getCollections(), frame, magLimit) : []
    },
  }
}
