import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { getCompassPoint } from '../../utils/compass'
import { formatAngle } from '../../utils/formatAngles'
import { formatTime } from '../../utils/formatTime'
import Fact from '../Fact'

function EventTime({ label, eventMs, timeMs }) {
  const { t } = useTranslation()
  if (eventMs === null) return null

  const dayOffset = differenceInCalendarDays(eventMs, timeMs)
  const dayKey = dayOffset > 0 ? 'targetDetail.daysAhead' : 'targetDetail.daysAgo'
  const note = dayOffset === 0 ? null : t(dayKey, { count: Math.abs(dayOffset) })
  return <Fact label={label} value={formatTime(eventMs)} note={note} />
}

/** Rise, transit and set of the pass under way, or of the next one, and the position now. */
export default function PassTimes({ visibility }) {
  const { t } = useTranslation()
  const { pass, position, timeMs } = visibility
  const compassPoint = getCompassPoint(position.azimuthDeg)
  const altitudeKey = position.altitudeDeg < 0 ? 'targetDetail.below' : 'targetDetail.above'

  return (
    <View className='flex-row flex-wrap justify-between gap-x-3 gap-y-2'>
      {pass.state !== 'crosses' && (
        <Fact label={t('targetDetail.fromHere')} value={t(`targetDetail.${pass.state}`)} />
      )}
      <EventTime label={t('targetDetail.rises')} eventMs={pass.riseMs} timeMs={timeMs} />
      {pass.state !== 'alwaysDown' && (
        <EventTime label={t('targetDetail.transits')} eventMs={pass.transitMs} timeMs={timeMs} />
      )}
      <EventTime label={t('targetDetail.sets')} eventMs={pass.setMs} timeMs={timeMs} />
      <Fact
        label={t('targetDetail.now')}
        value={t(altitudeKey, { angle: formatAngle(Math.abs(position.altitudeDeg), 'decimal', 0) })}
        note={t(`guide.compassPoints.${compassPoint}`)}
      />
    </View>
  )
}
