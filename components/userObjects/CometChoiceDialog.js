import { useTranslation } from 'react-i18next'
import { formatTime } from '../../utils/formatTime'
import { convertJulianDateToTimeMs } from '../../utils/julianDate'
import AppText from '../AppText'
import Dialog from '../Dialog'
import Touchable from '../Touchable'

// A survey's name, such as ATLAS, matches far more comets than anyone reads through.
const MAX_CHOICE_COUNT = 20

/** Offers the `comets` that matched a name, starting with the one nearest its perihelion. */
export default function CometChoiceDialog({ comets, timeMs, onChoose, onCancel }) {
  const { t } = useTranslation()
  const choices = comets
    .map((comet) => ({ comet, perihelionMs: convertJulianDateToTimeMs(comet.orbit.tp) }))
    .sort(
      (first, second) =>
        Math.abs(first.perihelionMs - timeMs) - Math.abs(second.perihelionMs - timeMs)
    )
    .slice(0, MAX_CHOICE_COUNT)

  return (
    <Dialog title={t('userObjects.whichComet')} onClose={onCancel} closeLabel={t('general.cancel')}>
      {choices.map(({ comet, perihelionMs }) => (
        <Touchable
          key={comet.name}
          onPress={() => onChoose(comet)}
          className='rounded-xl border border-hairline bg-surface px-3 py-1.5'
        >
          <AppText variant='heading'>{comet.name}</AppText>
          <AppText variant='detail' color='muted'>
            {t('userObjects.perihelionOn', { date: formatTime(perihelionMs, 'date') })}
          </AppText>
        </Touchable>
      ))}
      {comets.length > choices.length && (
        <AppText variant='detail' color='muted'>
          {t('userObjects.moreMatches', { count: comets.length - choices.length })}
        </AppText>
      )}
    </Dialog>
  )
}
