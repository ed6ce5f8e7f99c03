import { useTranslation } from 'react-i18next'
import ConfirmDialog from './ConfirmDialog'

/** Asks before typed text is thrown away. `useDiscardGuard` supplies the props. */
export default function DiscardDialog({ isOpen, onKeepEditing, onDiscard }) {
  const { t } = useTranslation()

  if (!isOpen) return null
  return (
    <ConfirmDialog
      title={t('input.discardTitle')}
      message={t('input.discardMessage')}
      cancelLabel={t('input.keepEditing')}
      confirmLabel={t('input.discard')}
      onConfirm={onDiscard}
      onCancel={onKeepEditing}
    />
  )
}
