import { useTranslation } from 'react-i18next'
import AltitudeChart from '../AltitudeChart'
import AppText from '../AppText'
import PassTimes from './PassTimes'

/** Tonight's altitude curve above the rise, transit and set times. */
export default function TargetVisibility({ visibility, chartHeight }) {
  const { t } = useTranslation()

  if (!visibility) return <AppText color='muted'>{t('targetDetail.timesNeedLocation')}</AppText>
  return (
    <>
      <AltitudeChart label={t('targetDetail.curve')} visibility={visibility} height={chartHeight} />
      <PassTimes visibility={visibility} />
    </>
  )
}
