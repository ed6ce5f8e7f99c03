import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import ElementsAgeNotice from '../components/targetDetail/ElementsAgeNotice'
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

// Shares of the viewport's shorter side, so that the pictures grow on a tablet.
const DRAWING_SIZE_RATIO = 0.28
const CHART_HEIGHT_RATIO = 0.42

function TargetPage({ target, onBack }) {
  const { width, height, isLandscape } = useViewport()
  const detail = useTargetDetail(target)
  const shorterSide = Math.min(width, height)

  const overviewPanel = (
    <Panel>
      <TargetOverview detail={detail} drawingSize={shorterSide * DRAWING_SIZE_RATIO} />
    </Panel>
  )
  const visibilityPanel = (
    <Panel className='gap-2'>
      {target.orbit && <ElementsAgeNotice orbit={target.orbit} timeMs={detail.timeMs} />}
      <TargetVisibility
        visibility={detail.visibility}
        chartHeight={shorterSide * CHART_HEIGHT_RATIO}
      />
    </Panel>
  )
  const factsPanel = (
    <Panel>
      <TargetFacts detail={detail} />
    </Panel>
  )

  if (isLandscape) {
    const headerActions = (
      <View className='w-1/2 flex-row gap-2 pl-1.5'>
        <TargetActions detail={detail} />
      </View>
    )
    return (
      <Page title={target.name} onBack={onBack} headerActions={headerActions}>
        <ScrollArea className='flex-row gap-3 p-3'>
          <View className='flex-1 gap-3'>
            {overviewPanel}
            {factsPanel}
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
      <View className='flex-row flex-wrap gap-2'>
        <TargetActions detail={detail} />
      </View>
    </View>
  )
  return (
    <Page title={target.name} onBack={onBack} footer={footer}>
      <ScrollArea>
        {overviewPanel}
        {visibilityPanel}
        {factsPanel}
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
        icon='pin-outline'
        title={t('targetDetail.deletedTitle')}
        message={t('targetDetail.deletedMessage')}
      />
    </Page>
  )
}
