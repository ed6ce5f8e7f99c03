import { useTranslation } from 'react-i18next'
import Button from '../Button'

/** Guide, Favorite and Log, and Edit for an own target, as the children of a row. */
export default function TargetActions({ detail }) {
  const { t } = useTranslation()
  const { target, refusal, isFavorite, actions } = detail

  return (
    <>
      <Button
        label={t('targetDetail.guide')}
        icon='locate-outline'
        variant='primary'
        disabled={refusal !== null}
        onPress={actions.startGuiding}
        style={{ flexGrow: 1, flexShrink: 1 }}
      />
      <Button
        role='checkbox'
        aria-checked={isFavorite}
        label={t('targetDetail.favorite')}
        icon={isFavorite ? 'heart' : 'heart-outline'}
        isIconOnly
        onPress={actions.toggleFavorite}
      />
      <Button
        label={t('targetDetail.log')}
        icon='create-outline'
        onPress={actions.logObservation}
      />
      {target.isUserObject && <Button label={t('general.edit')} onPress={actions.editTarget} />}
    </>
  )
}
