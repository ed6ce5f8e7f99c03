import { useTranslation } from 'react-i18next'
import AppText from './AppText'
import Button from './Button'
import Dialog from './Dialog'

/** Asks before typed text is thrown away. `useDiscardGuard` supplies the props. */
export default function DiscardDialog({ isOpen, onKeepEditing, onDiscard }) {
  const { t } = useTranslation()

  if (!isOpen) return null
  return (
    <Dialog
      title={t('input.discardTitle')}
      onClose={onKeepEditing}
      actions={
        <>
          <Button label={t('input.keepEditing')} onPress={onKeepEditing} style={{ flex: 1 }} />
          <Button
            label={t('input.discard')}
            variant='danger'
            onPress={onDiscard}
            style={{ flex: 1 }}
          />
        </>
      }
    >
      <AppText color='muted'>{t('input.discardMessage')}</AppText>
    </Dialog>
  )
}
