import { useTranslation } from 'react-i18next'
import AltitudeChart from '../AltitudeChart'
import AppText from '../AppText'
import ElementsAgeNotice from './ElementsAgeNotice'
import PassTimes from './PassTimes'

/** Tonight's altitude curve, the rise, transit and set times, and how far to trust a comet's. */
export default function TargetVisibility({ detail, chartHeight }) {
  const { t } = useTranslation()
  const { target, timeMs, visibility } = detail

  return (
    <>
      {target.orbit && <ElementsAgeNotice orbit={target.orbit} timeMs={timeMs} />}
      {visibility ? (
        <>
          <AltitudeChart
            label={t('targetDetail.curve')}
            neverVisibleText={t('targetDetail.notUpTonight')}
            visibility={visibility}
            height={chartHeight}
          />
          <PassTimes visibility={visibility} />
        </>
      ) : (
        <AppText color='muted'>{t('targetDetail.timesNeedLocation')}</AppText>
      )}
    </>
  )
}
