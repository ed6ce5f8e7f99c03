import { useTranslation } from 'react-i18next'
import { formatCoordinate } from '../../utils/formatCoordinate'
import { convertElevation, LENGTH_UNITS } from '../../utils/locationForm'
import IconRow from '../IconRow'

/** The saved location, and where it came from or why the GPS has not updated it. */
export default function LocationSummary({ site, settings, gpsStatus }) {
  const { t } = useTranslation()
  const { angleUnit, lengthUnit, locationSource } = settings
  const status = locationSource === 'manual' ? 'manual' : gpsStatus

  function formatSite() {
    return t('settings.site', {
      latitude: formatCoordinate(t, 'latitude', site.latitude, angleUnit),
      longitude: formatCoordinate(t, 'longitude', site.longitude, angleUnit),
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
