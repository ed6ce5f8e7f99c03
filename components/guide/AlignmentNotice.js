import { useTranslation } from 'react-i18next'
import Notice from '../Notice'

/** On Guide: the outcome of "I have it centered" with its undo, or else the stale warning. */
export default function AlignmentNotice({ outcome, warning, onUndo, onRealign }) {
  const { t } = useTranslation()

  if (outcome === 'aligned') {
    const action = { label: t('general.undo'), onPress: onUndo }
    return <Notice severity='info' message={t('guide.refined')} action={action} />
  }
  if (outcome) return <Notice message={t(`align.refusals.${outcome}`)} />
  if (!warning) return null
  const action = { label: t('align.title'), onPress: onRealign }
  return <Notice message={t(`guide.alignmentWarnings.${warning}`)} action={action} />
}
