import { useTranslation } from 'react-i18next'
import ConfirmDialog from './ConfirmDialog'

/** Warns a dark-adapted user that the next thing on screen will not be red. */
export default function BrightScreenDialog({ onContinue, onCancel }) {
  const { t } = useTranslation()

  return (
    <ConfirmDialog
      title={t('input.brightTitle')}
      message={t('input.brightMessage')}
      confirmLabel={t('input.continue')}
      confirmVariant='primary'
      onConfirm={onContinue}
      onCancel={onCancel}
    />
  )
}
