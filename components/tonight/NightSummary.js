import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { getMoonPhase } from '../../sky/moon'
import { joinDetails } from '../../sky/targetSummary'
import { useTheme } from '../../theme/useTheme'
import { useViewport } from '../../theme/useViewport'
import { formatTime } from '../../utils/formatTime'
import AltitudeChart from '../AltitudeChart'
import AppText from '../AppText'
import Panel from '../Panel'
import MoonPhaseSVG from '../svg/MoonPhaseSVG'

// Beside the ranking in a narrower window, the Moon's picture would make every line wrap.
const MIN_LANDSCAPE_WIDTH_FOR_MOON = 760

function formatDarkness(t, { darkness, darkStartMs, darkEndMs }, timeMs) {
  if (darkness !== 'normal') return t(`tonight.darkness.${darkness}`)
  if (darkEndMs === null) return t('tonight.darkFrom', { start: formatTime(darkStartMs) })
  const end = formatTime(darkEndMs)
  if (timeMs > darkEndMs) return t('tonight.darkEnded', { end })
  if (darkStartMs === null || timeMs >= darkStartMs) return t('tonight.darkUntil', { end })
  return t('tonight.darkBetween', { start: formatTime(darkStartMs), end })
}

function formatNextMoonEvent(t, { pass, position }) {
  const isUp = position.altitudeDeg >= 0
  const eventMs = isUp ? pass.setMs : pass.riseMs
  if (eventMs === null) return t(isUp ? 'tonight.moonStaysUp' : 'tonight.moonStaysDown')
  return t(isUp ? 'tonight.moonSets' : 'tonight.moonRises', { time: formatTime(eventMs) })
}

/** The hours of darkness, and the Moon's phase and path. `moonVisibility` is from `useVisibility`. */
export default function NightSummary({ moonVisibility, site, chartHeight }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { width, isLandscape } = useViewport()
  const isNarrow = isLandscape && width < MIN_LANDSCAPE_WIDTH_FOR_MOON
  const { night, timeMs } = moonVisibility
  const phase = getMoonPhase(timeMs)

  return (
    <Panel className='gap-3 pb-3'>
      <View className='flex-row items-center gap-3'>
        <View className='flex-1'>
          <AppText variant='title'>{formatDarkness(t, night, timeMs)}</AppText>
          <AppText variant='detail' color='muted'>
            {joinDetails([
              t(`tonight.phases.${phase.phaseName}`),
              t('tonight.illuminated', { percent: Math.round(phase.illuminatedFraction * 100) }),
            ])}
          </AppText>
          <AppText variant='detail' color='muted'>
            {formatNextMoonEvent(t, moonVisibility)}
          </AppText>
        </View>
        {!isNarrow && (
          <MoonPhaseSVG phase={phase} isSouthUp={site.latitude < 0} size={56} colors={colors} />
        )}
      </View>
      <AltitudeChart
        label={t('tonight.moonCurve')}
        caption={t('catalog.types.moon')}
        neverVisibleText={t('tonight.moonAbsent')}
        visibility={moonVisibility}
        height={chartHeight}
      />
    </Panel>
  )
}
