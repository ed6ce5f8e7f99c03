import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import EmptyState from '../components/EmptyState'
import GuideRefusalNotice from '../components/targetDetail/GuideRefusalNotice'
import Page from '../components/Page'
import Panel from '../components/Panel'
import ScrollArea from '../components/ScrollArea'
import TargetActions from '../components/targetDetail/TargetActions'
import TargetFacts from '../components/targetDetail/TargetFacts'
import TargetOverview from '../components/targetDetail/TargetOverview'
import TargetVisibility from '../components/targetDetail/TargetVisibility'
import { useTarget } from '../hooks/useTarget'
import { useTargetDetail } from '../hooks/useTargetDetail'
import { useViewport } from '../theme/useViewport'

// Fractions of the viewport's shorter side, so that the pictures grow on a tablet.
const DRAWING_SIZE_RATIO = 0.32
const CHART_HEIGHT_RATIO = 0.42

function TargetPage({ target, onBack }) {
  const { width, height, isLandscape } = useViewport()
  const detail = useTargetDetail(target)
  const shorterSide = Math.min(width, height)

  const overviewPanel = (
    <TargetOverview detail={detail} drawingSize={Math.round(shorterSide * DRAWING_SIZE_RATIO)} />
  )
  const visibilityPanel = (
    <Panel className='gap-2'>
      <TargetVisibility
        detail={detail}
        chartHeight={Math.round(shorterSide * CHART_HEIGHT_RATIO)}
      />
    </Panel>
  )

  if (isLandscape) {
    const headerActions = (
      <View className='min-w-[50%] pl-1.5'>
        <TargetActions detail={detail} />
      </View>
    )
    return (
      <Page title={target.name} onBack={onBack} headerActions={headerActions}>
        <ScrollArea className='flex-row gap-3 p-3'>
          <View className='flex-1 gap-3'>
            {overviewPanel}
            <TargetFacts detail={detail} />
          </View>
          <View className='flex-1 gap-3'>
            <GuideRefusalNotice detail={detail} />
            {visibilityPanel}
          </View>
        </ScrollArea>
      </Page>
    )
  }

  const footer = (
    <View className='flex-1 gap-2'>
      <GuideRefusalNotice detail={detail} />
      <TargetActions detail={detail} />
    </View>
  )
  return (
    <Page title={target.name} onBack={onBack} footer={footer}>
      <ScrollArea>
        {overviewPanel}
        {visibilityPanel}
        <TargetFacts detail={detail} />
      </ScrollArea>
    </Page>
  )
}

/** One target's facts, its night and how it fits the eyepiece, with Guide, Favorite and Log. */
export default function TargetDetailScreen({ navigation, route }) {
  const { t } = useTranslation()
  const target = useTarget(route.params.targetId)

  if (target) return <TargetPage target={target} onBack={navigation.goBack} />
  return (
    <Page title={t('navigation.catalog')} onBack={navigation.goBack}>
      <EmptyState
        icon='flag-outline'
        title={t('targetDetail.deletedTitle')}
        message={t('targetDetail.deletedMessage')}
      />
    </Page>
  )
}
