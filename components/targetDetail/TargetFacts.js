import { useTranslation } from 'react-i18next'
import { getTargetConstellation } from '../../sky/targetAppearance'
import {
  formatAngle,
  formatDecimal,
  formatDeclination,
  formatRightAscension,
} from '../../utils/formatAngles'
import { formatTime } from '../../utils/formatTime'
import { convertJulianDateToTimeMs } from '../../utils/julianDate'
import Fact from '../Fact'
import Panel from '../Panel'

/** The target's coordinates, constellation and other names. A fact with no value is left out. */
export default function TargetFacts({ detail }) {
  const { t } = useTranslation()
  const { target, timeMs, raDec, visibility, angleUnit, lastObservedAt } = detail
  const formatOptionalAngle = (angleDeg) =>
    Number.isFinite(angleDeg) && formatAngle(angleDeg, angleUnit)

  const facts = {
    rightAscension: formatRightAscension(raDec.raDeg),
    declination: formatDeclination(raDec.decDeg),
    altitude: formatOptionalAngle(visibility?.position.altitudeDeg),
    azimuth: formatOptionalAngle(visibility?.position.azimuthDeg),
    highest: formatOptionalAngle(visibility?.pass.transitAltitudeDeg),
    constellation: getTargetConstellation(target, timeMs),
    companion:
      Number.isFinite(target.companionMagnitude) &&
      t('catalog.magnitude', { magnitude: formatDecimal(target.companionMagnitude, 1) }),
    perihelion: target.orbit && formatTime(convertJulianDateToTimeMs(target.orbit.tp), 'date'),
    lastLogged: lastObservedAt && formatTime(lastObservedAt, 'date'),
    otherNames: [...target.otherNames, ...target.designations.slice(1)].join(', '),
  }

  return (
    <Panel className='flex-row flex-wrap gap-3'>
      {Object.entries(facts)
        .filter(([, value]) => value)
        .map(([key, value]) => (
          <Fact
            key={key}
            label={t(`targetDetail.facts.${key}`)}
            value={value}
            className={key === 'otherNames' ? 'w-full' : 'grow basis-2/5'}
          />
        ))}
    </Panel>
  )
}
