import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '../components/Button'
import EmptyState from '../components/EmptyState'
import MagnitudeLimitButton from '../components/MagnitudeLimitButton'
import NightSummary from '../components/tonight/NightSummary'
import NothingSuitable from '../components/tonight/NothingSuitable'
import Page from '../components/Page'
import PremiumPrompt from '../components/PremiumPrompt'
import ScrollArea from '../components/ScrollArea'
import TargetRow from '../components/TargetRow'
import VirtualList from '../components/VirtualList'
import { useAppStore } from '../hooks/useAppStore'
import { useBestTonight } from '../hooks/useBestTonight'
import { useFavoriteIds } from '../hooks/useFavoriteIds'
import { useObserverFrame } from '../hooks/useObserverFrame'
import { useOpenScreen } from '../hooks/useOpenScreen'
import { usePremiumFeature } from '../hooks/usePremiumFeature'
import { useTarget } from '../hooks/useTarget'
import { useVisibility } from '../hooks/useVisibility'
import { useViewport } from '../theme/useViewport'

const PORTRAIT_CHART_HEIGHT = 84
const LANDSCAPE_CHART_HEIGHT = 180

/** The ranked rows. `header` scrolls with them. */
function Ranking({ frame, night, magLimit, header }) {
  const openScreen = useOpenScreen()
  const favoriteIds = useFavoriteIds()
  const { suggestions, rankedAtMs } = useBestTonight(frame, magLimit)
  const openTarget = useCallback(
    (target) => openScreen('TargetDetail', { targetId: target.id }),
    [openScreen]
  )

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

  if (suggestions.length === 0) {
    return (
      <>
        {header && <View className='px-3 pt-3'>{header}</View>}
        <NothingSuitable
          night={night}
          timeMs={rankedAtMs}
          onOpenCatalog={() => openScreen('Catalog')}
        />
      </>
    )
  }
  return (
    <VirtualList
      data={suggestions}
      renderItem={renderRow}
      ListHeaderComponent={<View className={header ? 'py-3' : 'pt-3'}>{header}</View>}
    />
  )
}

/** Tonight's darkness and Moon for everyone, and the ranked suggestions with Premium. */
export default function BestTonightScreen() {
  const { t } = useTranslation()
  const { isLandscape } = useViewport()
  const openScreen = useOpenScreen()
  const isUnlocked = usePremiumFeature('bestTonight')
  const magLimit = useAppStore('settings', (settings) => settings.magLimit)
  const updateSettings = useAppStore('settings', (settings) => settings.updateFields)
  const { site, frame } = useObserverFrame()
  const moonVisibility = useVisibility(useTarget('Moon'), frame)

  if (!site) {
    return (
      <Page title={t('tonight.title')}>
        <EmptyState
          icon='location-outline'
          title={t('tonight.noLocationTitle')}
          message={t('tonight.noLocationMessage')}
        >
          <Button
            label={t('tonight.openSettings')}
            variant='primary'
            onPress={() => openScreen('Settings')}
          />
        </EmptyState>
      </Page>
    )
  }

  const summary = (
    <NightSummary
      moonVisibility={moonVisibility}
      site={site}
      chartHeight={isLandscape ? LANDSCAPE_CHART_HEIGHT : PORTRAIT_CHART_HEIGHT}
    />
  )
  const portraitSummary = isLandscape ? null : summary
  const headerActions = isUnlocked && (
    <View>
      <MagnitudeLimitButton
        magLimit={magLimit}
        onChange={(limit) => updateSettings({ magLimit: limit })}
      />
    </View>
  )

  return (
    <Page title={t('tonight.title')} headerActions={headerActions}>
      <View className='flex-1 flex-row'>
        {isLandscape && (
          <View className='w-[44%]'>
            <ScrollArea className='py-3 pl-3'>{summary}</ScrollArea>
          </View>
        )}
        <View className='flex-1'>
          {isUnlocked ? (
            <Ranking
              frame={frame}
              night={moonVisibility.night}
              magLimit={magLimit}
              header={portraitSummary}
            />
          ) : (
            <ScrollArea>
              {portraitSummary}
              <PremiumPrompt
                feature='bestTonight'
                onOpenPaywall={() => openScreen('Paywall', { feature: 'bestTonight' })}
              />
            </ScrollArea>
          )}
        </View>
      </View>
    </Page>
  )
}
