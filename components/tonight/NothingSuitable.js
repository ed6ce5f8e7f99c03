import { useTranslation } from 'react-i18next'
import { formatTime } from '../../utils/formatTime'
import Button from '../Button'
import EmptyState from '../EmptyState'

function explainEmptyRanking(t, night, timeMs) {
  const { darkness, darkStartMs, darkEndMs } = night
  if (darkness === 'neverDark' || darkness === 'twilightOnly') return t('tonight.empty.tooLight')
  if (darkStartMs !== null && timeMs < darkStartMs) {
    return t('tonight.empty.beforeDark', { time: formatTime(darkStartMs) })
  }
  if (darkEndMs !== null && timeMs > darkEndMs) return t('tonight.empty.afterDark')
  return t('tonight.empty.nothingHighEnough')
}

/** Says why the ranking made at `timeMs` is empty, and when it gets dark. */
export default function NothingSuitable({ night, timeMs, onOpenCatalog }) {
  const { t } = useTranslation()

  return (
    <EmptyState
      icon='sunny-outline'
      title={t('tonight.empty.title')}
      message={explainEmptyRanking(t, night, timeMs)}
    >
      <Button label={t('tonight.openCatalog')} icon='planet-outline' onPress={onOpenCatalog} />
    </EmptyState>
  )
}
