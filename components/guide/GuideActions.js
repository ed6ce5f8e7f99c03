import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useViewport } from '../../theme/useViewport'
import Button from '../Button'

/** Guide's two buttons: stacked beside the chart, side by side beneath it. */
export default function GuideActions({ isCentered, canRefine, isRefining, onRefine, onLog }) {
  const { t } = useTranslation()
  const { isLandscape, width } = useViewport()
  const hasRoomForIcons = isLandscape || width >= 420

  return (
    <View className={`gap-2 ${isLandscape ? 'flex-col' : 'flex-row'}`}>
      <Button
        label={t('guide.refine')}
        icon={hasRoomForIcons && 'locate-outline'}
        isLarge={!isLandscape}
        disabled={!canRefine}
        isBusy={isRefining}
        onPress={onRefine}
        style={!isLandscape && { flex: 1 }}
      />
      <Button
        label={t('guide.logObservation')}
        icon={hasRoomForIcons && 'create-outline'}
        variant={isCentered ? 'primary' : 'secondary'}
        isLarge={!isLandscape}
        onPress={onLog}
        style={!isLandscape && { flex: 1 }}
      />
    </View>
  )
}
