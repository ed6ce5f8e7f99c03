import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '../components/Button'
import EmptyState from '../components/EmptyState'
import MagnitudeLimitButton from '../components/MagnitudeLimitButton'
import Page from '../components/Page'
import ScrollArea from '../components/ScrollArea'
import NightSummary from '../components/tonight/NightSummary'
import SuggestionList from '../components/tonight/SuggestionList'
import { useBestTonight } from '../hooks/useBestTonight'
import { useObserverFrame } from '../hooks/useObserverFrame'
import { useOpenScreen } from '../hooks/useOpenScreen'
import { useSettings } from '../hooks/useSettings'
import { useTarget } from '../hooks/useTarget'
import { useVisibility } from '../hooks/useVisibility'
import { useViewport } from '../theme/useViewport'

const PORTRAIT_CHART_HEIGHT = 80
const LANDSCAPE_CHART_HEIGHT_RATIO = 0.42

function RankingPage({ frame }) {
  const { t } = useTranslation()
  const { height, isLandscape } = useViewport()
  const openScreen = useOpenScreen()
  const { settings, updateSettings } = useSettings()
  const ranking = useBestTonight(frame, settings.magLimit)
  const moonVisibility = useVisibility(useTarget('Moon'), frame)

  const summary = (
    <NightSummary
      moonVisibility={moonVisibility}
      site={frame.site}
      chartHeight={isLandscape ? height * LANDSCAPE_CHART_HEIGHT_RATIO : PORTRAIT_CHART_HEIGHT}
    />
  )
  const headerActions = ranking.isUnlocked && (
    <View>
      <MagnitudeLimitButton
        magLimit={settings.magLimit}
        onChange={(magLimit) => updateSettings({ magLimit })}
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
          <SuggestionList
            ranking={ranking}
            frame={frame}
            night={moonVisibility.night}
            header={isLandscape ? null : summary}
            openScreen={openScreen}
          />
        </View>
      </View>
    </Page>
  )
}

/** Tonight's darkness and Moon for everyone, and the ranked suggestions with Premium. */
export default function BestTonightScreen() {
  const { t } = useTranslation()
  const openScreen = useOpenScreen()
  const { frame } = useObserverFrame()

  if (frame) return <RankingPage frame={frame} />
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
          isLarge
          onPress={() => openScreen('Settings')}
        />
      </EmptyState>
    </Page>
  )
}
