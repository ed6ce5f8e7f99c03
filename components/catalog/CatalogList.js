import { useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useKeyboard } from '../../theme/useKeyboard'
import { useViewport } from '../../theme/useViewport'
import Button from '../Button'
import EmptyState from '../EmptyState'
import TargetRow from '../TargetRow'
import VirtualList from '../VirtualList'
import CatalogFilters from './CatalogFilters'
import CatalogSearchBar from './CatalogSearchBar'

// Below this height the filters scroll away with the rows instead of staying pinned.
const MIN_HEIGHT_FOR_PINNED_FILTERS = 500
const EMPTY_STATE_ICONS = {
  noMatch: 'search-outline',
  all: 'funnel-outline',
  favorites: 'heart-outline',
  own: 'flag-outline',
}

/** The search field, filters and rows of the Catalog. It takes the result of `useCatalogSearch`. */
export default function CatalogList({ search, selectedId, onSelect, onAddTarget }) {
  const { t } = useTranslation()
  const { height } = useViewport()
  const { isCompact } = useKeyboard()
  const listRef = useRef(null)
  const { collection, matchedQuery, filters, targets, hiddenCount, favoriteIds, frame, timeMs } =
    search

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [collection, matchedQuery, filters])

  const areFiltersPinned = height >= MIN_HEIGHT_FOR_PINNED_FILTERS || targets.length === 0
  const isCollectionEmpty = collection !== 'all' && !matchedQuery && targets.length === 0
  const emptyReason = matchedQuery && hiddenCount === 0 ? 'noMatch' : collection
  const isUnmatched = targets.length === 0 && emptyReason === 'noMatch'
  const filterControls = collection === 'all' && !isCompact && !isUnmatched && (
    <CatalogFilters filters={filters} hasSite={frame !== null} onChange={search.changeFilters} />
  )
  const showHiddenButton = hiddenCount > 0 && (
    <Button
      label={t('catalog.showHidden', { count: hiddenCount })}
      icon='funnel-outline'
      onPress={search.showHiddenMatches}
      style={{ marginBottom: 8 }}
    />
  )

  function renderRow({ item: target }) {
    return (
      <TargetRow
        target={target}
        timeMs={timeMs}
        frame={frame}
        isFavorite={favoriteIds.has(target.id)}
        isSelected={target.id === selectedId}
        onPress={onSelect}
      />
    )
  }

  return (
    <View className='flex-1'>
      {/* Search and filters */}
      <View className='px-3 pt-2'>
        {!isCollectionEmpty && (
          <CatalogSearchBar
            query={search.query}
            onChangeQuery={search.changeQuery}
            onAddTarget={collection === 'own' ? onAddTarget : null}
          />
        )}
        {areFiltersPinned && filterControls}
      </View>

      {/* Rows */}
      {targets.length > 0 ? (
        <VirtualList
          ref={listRef}
          testID='catalog-list'
          data={targets}
          renderItem={renderRow}
          ListHeaderComponent={<>{!areFiltersPinned && filterControls}</>}
          ListFooterComponent={<>{showHiddenButton}</>}
        />
      ) : (
        <EmptyState
          icon={EMPTY_STATE_ICONS[emptyReason]}
          title={t(`catalog.empty.${emptyReason}.title`)}
          message={t(`catalog.empty.${emptyReason}.message`)}
        >
          {showHiddenButton}
          {['own', 'noMatch'].includes(emptyReason) && (
            <Button label={t('userObjects.add')} icon='add' onPress={onAddTarget} />
          )}
        </EmptyState>
      )}
    </View>
  )
}
