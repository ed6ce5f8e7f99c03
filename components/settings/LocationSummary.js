import { useTranslation } from 'react-i18next'
import { formatAngle } from '../../utils/formatAngles'
import { convertElevation, LENGTH_UNITS } from '../../utils/locationForm'
import IconRow from '../IconRow'

/** The saved location, and where it came from or why the GPS has not updated it. */
export default function LocationSummary({ site, settings, gpsStatus }) {
  const { t } = useTranslation()
  const { angleUnit, lengthUnit, locationSource } = settings
  const status = locationSource === 'manual' ? 'manual' : gpsStatus

  function formatCoordinate(angleDeg, positiveDirection, negativeDirection) {
    const direction = angleDeg < 0 ? negativeDirection : positiveDirection
    return t(`settings.hemispheres.${direction}`, {
      angle: formatAngle(Math.abs(angleDeg), angleUnit, 2),
    })
  }

  function formatSite() {
    return t('settings.site', {
      latitude: formatCoordinate(site.latitude, 'north', 'south'),
      longitude: formatCoordinate(site.longitude, 'east', 'west'),
      elevation: convertElevation(site.elevationM, lengthUnit),
      unit: LENGTH_UNITS[lengthUnit].unit,
    })
  }

  const hasProblem = ['noFix', 'denied'].includes(status)
  const detail = t(`settings.locationStatus.${status}`)

  return (
    <IconRow
      icon='location-outline'
      tone={hasProblem || !site ? 'warning' : 'accent'}
      title={site ? formatSite() : t('settings.noSite')}
      detail={site && hasProblem ? t('settings.usingSavedSite', { problem: detail }) : detail}
    />
  )
}
