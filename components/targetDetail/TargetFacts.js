import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { getTargetConstellation } from '../../sky/targetAppearance'
import { formatAngle, formatDecimal } from '../../utils/formatAngles'
import { formatTime } from '../../utils/formatTime'
import { convertJulianDateToTimeMs } from '../../utils/julianDate'
import Fact from '../Fact'

/** What the overview leaves out: constellation, exact altitude and azimuth, and other names. */
export default function TargetFacts({ detail }) {
  const { t } = useTranslation()
  const { target, timeMs, visibility, angleUnit } = detail
  const formatOptionalAngle = (angleDeg) =>
    Number.isFinite(angleDeg) && formatAngle(angleDeg, angleUnit)

  const facts = {
    altitude: formatOptionalAngle(visibility?.position.altitudeDeg),
    azimuth: formatOptionalAngle(visibility?.position.azimuthDeg),
    highest: formatOptionalAngle(visibility?.pass.transitAltitudeDeg),
    constellation: getTargetConstellation(target, timeMs),
    companion:
      Number.isFinite(target.companionMagnitude) &&
      t('catalog.magnitude', { magnitude: formatDecimal(target.companionMagnitude, 1) }),
    perihelion: target.orbit && formatTime(convertJulianDateToTimeMs(target.orbit.tp), 'date'),
    otherNames: [...target.otherNames, ...target.designations.slice(1)].join(', '),
  }

  return (
    <View className='flex-row flex-wrap gap-3'>
      {Object.entries(facts)
        .filter(([, value]) => value)
        .map(([key, value]) => (
          <Fact
            key={key}
            label={t(`targetDetail.facts.${key}`)}
            value={value}
            className='grow basis-2/5'
          />
        ))}
    </View>
  )
}
