import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import {
  formatTargetMagnitude,
  formatTargetSize,
  listIdentityDetails,
} from '../../sky/targetSummary'
import AppText from '../AppText'
import Fact from '../Fact'
import Panel from '../Panel'
import { formatEyepieceFit } from './formatEyepieceFit'
import EyepieceDrawing from './EyepieceDrawing'

/** What the target is, how bright and how large, beside its eyepiece drawing. */
export default function TargetOverview({ detail, drawingSize }) {
  const { t } = useTranslation()
  const { target, timeMs, eyepieceView } = detail
  const size = formatTargetSize(target, timeMs)
  const sizeKey = target.type === 'doubleStar' ? 'targetDetail.separation' : 'targetDetail.size'

  return (
    <Panel className='flex-row items-center gap-3'>
      <View className='flex-1 gap-2'>
        <AppText variant='heading'>{listIdentityDetails(t, target, timeMs).join('\n')}</AppText>
        <View className='flex-row flex-wrap gap-x-5'>
          <Fact
            label={t('targetDetail.magnitude')}
            value={formatTargetMagnitude(target, timeMs) ?? t('targetDetail.unknown')}
          />
          {size && <Fact label={t(sizeKey)} value={size} />}
        </View>
        <AppText variant='detail'>{formatEyepieceFit(t, eyepieceView)}</AppText>
      </View>
      <EyepieceDrawing detail={detail} size={drawingSize} />
    </Panel>
  )
}
