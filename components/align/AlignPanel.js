import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useViewport } from '../../theme/useViewport'
import { formatStarLocation } from '../../utils/formatStarLocation'
import AppText from '../AppText'
import Button from '../Button'
import Plate from '../Plate'
import ScrollArea from '../ScrollArea'

/** Names the star to center, says where it is, and holds Align's buttons. */
export default function AlignPanel({
  star,
  neighborName,
  isAligning,
  onAlign,
  onChooseStar,
  onOpenExposure,
}) {
  const { t } = useTranslation()
  const { isLandscape } = useViewport()

  return (
    <Plate className='grow shrink gap-2 p-3'>
      {/* Instructions */}
      <ScrollArea className={`gap-1 px-1 ${isLandscape ? '' : 'min-h-[86px]'}`}>
        {star ? (
          <>
            <AppText
              testID='align-star'
              variant='title'
              color='accent'
              style={{ fontSize: 28, lineHeight: 34 }}
            >
              {star.target.name}
            </AppText>
            <AppText variant='detail' color='muted'>
              {formatStarLocation(t, star)}
            </AppText>
            <AppText>{t('align.instruction')}</AppText>
            {neighborName && (
              <AppText variant='detail' color='warning'>
                {t('align.neighbor', { name: neighborName })}
              </AppText>
            )}
            {isLandscape && !neighborName && (
              <AppText variant='detail' color='muted'>
                {t('align.otherStarHint')}
              </AppText>
            )}
          </>
        ) : (
          <>
            <AppText variant='title'>{t('align.noStarTitle')}</AppText>
            <AppText color='muted'>{t('align.noStarMessage')}</AppText>
          </>
        )}
      </ScrollArea>

      {/* Actions */}
      <View className={`gap-2 ${isLandscape ? 'flex-col' : 'flex-row'}`}>
        <Button
          label={t('align.otherStar')}
          icon='star-outline'
          disabled={!star}
          onPress={onChooseStar}
          style={!isLandscape && { flex: 1 }}
        />
        <Button
          label={t('align.exposure')}
          icon='options-outline'
          onPress={onOpenExposure}
          style={!isLandscape && { flex: 1 }}
        />
      </View>
      <Button
        label={t('align.aligned')}
        icon='checkmark'
        variant='primary'
        isLarge
        disabled={!star}
        isBusy={isAligning}
        onPress={onAlign}
      />
    </Plate>
  )
}
