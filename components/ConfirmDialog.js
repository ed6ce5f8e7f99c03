import { useTranslation } from 'react-i18next'
import AppText from './AppText'
import Button from './Button'
import Dialog from './Dialog'

/** Asks before an action that cannot be undone. */
export default function ConfirmDialog({
  title,
  message,
  cancelLabel,
  confirmLabel,
  confirmVariant = 'danger',
  onConfirm,
  onCancel,
}) {
  const { t } = useTranslation()

  return (
    <Dialog
      title={title}
      onClose={onCancel}
      closeLabel={cancelLabel ?? t('general.cancel')}
      actions={
        <Button
          label={confirmLabel}
          variant={confirmVariant}
          onPress={onConfirm}
          style={{ flex: 1 }}
        />
      }
    >
      <AppText color='muted'>{message}</AppText>
    </Dialog>
  )
}
