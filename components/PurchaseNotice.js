import { useTranslation } from 'react-i18next'
import Notice from './Notice'

// A completed or cancelled purchase needs no message.
const SEVERITIES = {
  restored: 'info',
  pending: 'info',
  nothingToRestore: 'warning',
  failed: 'error',
}

/** Says how a purchase or a restore ended. */
export default function PurchaseNotice({ outcome }) {
  const { t } = useTranslation()

  if (!(outcome in SEVERITIES)) return null
  return <Notice severity={SEVERITIES[outcome]} message={t(`premium.outcomes.${outcome}`)} />
}
