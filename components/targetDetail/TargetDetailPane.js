import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { formatTargetSize, formatTargetSummary, joinDetails } from '../../sky/targetSummary'
import { useViewport } from '../../theme/useViewport'
import { formatDeclination, formatRightAscension } from '../../utils/formatAngles'
import { clampToRange } from '../../utils/numbers'
import AppText from '../AppText'
import ScrollArea from '../ScrollArea'
import { formatEyepieceFit } from './formatEyepieceFit'
import EyepieceDrawing from './EyepieceDrawing'
import GuideRefusalNotice from './GuideRefusalNotice'
import TargetActions from './TargetActions'
import TargetFacts from './TargetFacts'
import TargetVisibility from './TargetVisibility'

const DRAWING_SIZE_RATIO = 0.225
// The chart takes the height that the rest leaves, so the times show without scrolling.
const TIMES_AND_ACTIONS_HEIGHT = 172
const REFUSAL_HEIGHT = 46
const CHART_HEIGHT_RANGE = [64, 240]

/** Target detail as the Catalog's right pane. `detail` comes from `useTargetDetail`. */
export default function TargetDetailPane({ detail }) {
  const { t } = useTranslation()
  const { height } = useViewport()
  const { target, timeMs, raDec, eyepieceView, refusal } = detail
  const drawingSize = Math.round(height * DRAWING_SIZE_RATIO)
  const spareHeight =
    height - drawingSize - TIMES_AND_ACTIONS_HEIGHT - (refusal ? REFUSAL_HEIGHT : 0)

  return (
    <>
      {/* The key scrolls back to the top for another target. */}
      <ScrollArea key={target.id} className='gap-2 p-3'>
        <View className='flex-row items-center gap-3'>
          <View className='flex-1'>
            <AppText role='heading' variant='title'>
              {target.name}
            </AppText>
            <AppText variant='detail' color='muted'>
              {formatTargetSummary(t, target, timeMs)}
            </AppText>
            <AppText variant='detail' color='muted'>
              {joinDetails([formatRightAscension(raDec.raDeg), formatDeclination(raDec.decDeg)])}
            </AppText>
            <AppText variant='detail'>
              {joinDetails([formatTargetSize(target, timeMs), formatEyepieceFit(t, eyepieceView)])}
            </AppText>
          </View>
          <EyepieceDrawing detail={detail} size={drawingSize} />
        </View>
        <TargetVisibility
          detail={detail}
          chartHeight={clampToRange(spareHeight, ...CHART_HEIGHT_RANGE)}
        />
        <TargetFacts detail={detail} />
      </ScrollArea>
      <View className='gap-2 border-t border-hairline p-3'>
        <GuideRefusalNotice detail={detail} />
        <TargetActions detail={detail} />
      </View>
    </>
  )
}
