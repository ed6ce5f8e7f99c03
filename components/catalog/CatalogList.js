import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useKeyboard } from '../../theme/useKeyboard'
import Button from '../Button'
import EmptyState from '../EmptyState'
import TargetRow from '../TargetRow'
import VirtualList from '../VirtualList'
import CatalogFilters from './CatalogFilters'
import CatalogSearchBar from './CatalogSearchBar'

const EMPTY_STATE_ICONS = {
  noMatch: 'search-outline',
  all: 'funnel-outline',
  favorites: 'heart-outline',
  own: 'flag-outline',
}

/** The search field, filters and rows of the Catalog. It takes the result of `useCatalogSearch`. */
export default function CatalogList({ search, selectedId, onSelect, onAddTarget }) {
  const { t } = useTranslation()
  const { isCompact } = useKeyboard()
  const { collection, matchedQuery, filters, targets, hiddenCount, favoriteIds, frame, timeMs } =
    search

  const isCollectionEmpty = collection !== 'all' && !matchedQuery && targets.length === 0
  const emptyReason = matchedQuery && hiddenCount === 0 ? 'noMatch' : collection
  const isUnmatched = targets.length === 0 && emptyReason === 'noMatch'
  const hasFilters = collection === 'all' && !isCompact && !isUnmatched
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
        {hasFilters && (
          <CatalogFilters
            filters={filters}
            hasSite={frame !== null}
            onChange={search.changeFilters}
          />
        )}
      </View>

      {/* Rows */}
      {targets.length > 0 ? (
        <VirtualList
          testID='catalog-list'
          data={targets}
          resetKey={JSON.stringify([collection, matchedQuery, filters])}
          renderItem={renderRow}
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
