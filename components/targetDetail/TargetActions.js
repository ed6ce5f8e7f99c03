import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useViewport } from '../../theme/useViewport'
import Button from '../Button'

// The narrowest viewports that leave room for three labels. Landscape gives the row half of it.
const MIN_PORTRAIT_WIDTH = 380
const MIN_LANDSCAPE_WIDTH = 840

/** Guide, Favorite and Log, and Edit for an own target. */
export default function TargetActions({ detail }) {
  const { t } = useTranslation()
  const { width, isLandscape } = useViewport()
  const { target, refusal, isFavorite, isLoggedTonight, actions } = detail
  const isNarrow = width < (isLandscape ? MIN_LANDSCAPE_WIDTH : MIN_PORTRAIT_WIDTH)

  return (
    <View className='flex-row flex-wrap gap-2'>
      <Button
        label={t('targetDetail.guide')}
        icon='locate-outline'
        variant='primary'
        disabled={refusal !== null}
        onPress={actions.startGuiding}
        style={{ flexGrow: 1 }}
      />
      <Button
        role='checkbox'
        aria-checked={isFavorite}
        label={t('targetDetail.favorite')}
        icon={isFavorite ? 'heart' : 'heart-outline'}
        isIconOnly={isNarrow || target.isUserObject}
        onPress={actions.toggleFavorite}
      />
      <Button
        label={t('targetDetail.log')}
        icon={isLoggedTonight ? 'checkmark-circle' : 'create-outline'}
        onPress={actions.logObservation}
      />
      {target.isUserObject && <Button label={t('general.edit')} onPress={actions.editTarget} />}
    </View>
  )
}
