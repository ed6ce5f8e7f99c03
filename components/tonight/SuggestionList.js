import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { formatTime } from '../../utils/formatTime'
import Button from '../Button'
import EmptyState from '../EmptyState'
import IconRow from '../IconRow'
import Panel from '../Panel'
import PremiumPrompt from '../PremiumPrompt'
import ScrollArea from '../ScrollArea'
import TargetRow from '../TargetRow'
import VirtualList from '../VirtualList'

/** Says why the ranking made at `timeMs` is empty, and when it gets dark. */
function formatEmptyReason(t, night, timeMs) {
  const { darkness, darkStartMs, darkEndMs } = night
  if (darkness === 'neverDark' || darkness === 'twilightOnly') return t('tonight.empty.tooLight')
  if (darkStartMs !== null && timeMs < darkStartMs) {
    return t('tonight.empty.beforeDark', { time: formatTime(darkStartMs) })
  }
  if (darkEndMs !== null && timeMs > darkEndMs) return t('tonight.empty.afterDark')
  return t('tonight.empty.nothingHighEnough')
}

/**
 * The `ranking` of `useBestTonight` below an optional `header`. Without Premium it shows only how
 * many suggestions there are.
 */
export default function SuggestionList({ ranking, frame, night, header, openScreen }) {
  const { t } = useTranslation()
  const { suggestions, rankedAtMs, isUnlocked, favoriteIds } = ranking
  const openTarget = useCallback(
    (target) => openScreen('TargetDetail', { targetId: target.id }),
    [openScreen]
  )

  const count = suggestions.length
  const icon = count === 0 ? 'time-outline' : 'telescope-outline'
  const title = t('tonight.suggestionCount', { count })
  const message = count === 0 ? formatEmptyReason(t, night, rankedAtMs) : t('tonight.criteria')

  function renderRow({ item: { target, isNearBrightMoon, moonSeparationDeg } }) {
    return (
      <TargetRow
        target={target}
        timeMs={frame.timeMs}
        frame={frame}
        moonSeparationDeg={isNearBrightMoon ? moonSeparationDeg : undefined}
        isFavorite={favoriteIds.has(target.id)}
        onPress={openTarget}
      />
    )
  }

  if (!isUnlocked) {
    return (
      <ScrollArea>
        {header}
        <Panel className='py-3'>
          <IconRow icon={icon} title={title} detail={message} />
        </Panel>
        <PremiumPrompt
          feature='bestTonight'
          onOpenPaywall={() => openScreen('Paywall', { feature: 'bestTonight' })}
        />
      </ScrollArea>
    )
  }
  if (count === 0) {
    return (
      <>
        {header && <View className='px-3 pt-3'>{header}</View>}
        <EmptyState icon={icon} title={title} message={message}>
          <Button
            label={t('tonight.openCatalog')}
            icon='planet-outline'
            onPress={() => openScreen('Catalog')}
          />
        </EmptyState>
      </>
    )
  }
  return (
    <VirtualList
      testID='suggestion-list'
      data={suggestions}
      renderItem={renderRow}
      ListHeaderComponent={<View className={header ? 'py-3' : 'pt-3'}>{header}</View>}
    />
  )
}
