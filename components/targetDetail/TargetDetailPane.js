import { View } from 'react-native'
import { useViewport } from '../../theme/useViewport'
import ElementsAgeNotice from './ElementsAgeNotice'
import GuideRefusalNotice from './GuideRefusalNotice'
import ScrollArea from '../ScrollArea'
import TargetActions from './TargetActions'
import TargetFacts from './TargetFacts'
import TargetOverview from './TargetOverview'
import TargetVisibility from './TargetVisibility'

const MIN_TABLET_HEIGHT = 600
// On a phone, these leave the times and the actions visible without scrolling.
const PHONE_SIZES = { drawingSize: 88, chartHeight: 120 }
const TABLET_SIZES = { drawingSize: 180, chartHeight: 220 }

/** Target detail as the Catalog's right pane. `detail` comes from `useTargetDetail`. */
export default function TargetDetailPane({ detail }) {
  const { height } = useViewport()
  const { target, timeMs, visibility } = detail
  const { drawingSize, chartHeight } = height < MIN_TABLET_HEIGHT ? PHONE_SIZES : TABLET_SIZES

  return (
    <>
      <ScrollArea className='gap-2 px-4 pb-3 pt-3'>
        <TargetOverview detail={detail} heading={target.name} drawingSize={drawingSize} />
        {target.orbit && <ElementsAgeNotice orbit={target.orbit} timeMs={timeMs} />}
        <TargetVisibility visibility={visibility} chartHeight={chartHeight} />
        <View className='mt-2 border-t border-hairline pt-3'>
          <TargetFacts detail={detail} />
        </View>
      </ScrollArea>
      <View className='gap-2 border-t border-hairline p-3'>
        <GuideRefusalNotice detail={detail} />
        <View className='flex-row flex-wrap gap-2'>
          <TargetActions detail={detail} />
        </View>
      </View>
    </>
  )
}
