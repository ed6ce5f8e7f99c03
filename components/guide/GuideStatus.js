import { useTranslation } from 'react-i18next'
import ArrivalBanner from './ArrivalBanner'
import StatusPlate from '../StatusPlate'

function getTitleKey({ state, isEstimated, isAtTargetByEstimate }) {
  if (isAtTargetByEstimate) return 'guide.aboutThere'
  return state === 'guiding' && isEstimated ? 'guide.guidingByEstimate' : `guide.states.${state}`
}

function getAdviceKey({ state, isEstimated, isAtTargetByEstimate, failureReason, hint }) {
  if (state === 'guiding') {
    if (failureReason === 'glare') return 'align.failures.glare'
    if (isAtTargetByEstimate) return 'guide.advice.confirm'
    return hint && `guide.hints.${hint}`
  }
  if (state === 'lost' && isEstimated && failureReason === 'moving')
    return 'guide.advice.keepPushing'
  return failureReason ? `align.failures.${failureReason}` : `guide.advice.${state}`
}

function formatSolveAge(t, seconds) {
  const minutes = Math.floor(seconds / 60)
  return minutes < 2 ? t('guide.solveAge', { seconds }) : t('guide.oldSolveAge', { minutes })
}

function formatDetail(
  t,
  { state, isAtTargetByEstimate, solveAgeSeconds, confidencePercent, isSteady }
) {
  if (solveAgeSeconds === null) return null
  return [
    state === 'lost' && isAtTargetByEstimate && t('guide.states.lost'),
    formatSolveAge(t, solveAgeSeconds),
    `${confidencePercent}%`,
    isSteady !== null && t(isSteady ? 'guide.steady' : 'guide.moving'),
  ]
    .filter(Boolean)
    .join(' · ')
}

/** The guide state, solve age and confidence, and what to do next. */
export default function GuideStatus(status) {
  const { t } = useTranslation()
  const detail = formatDetail(t, status)

  if (status.state === 'centered') return <ArrivalBanner detail={detail} />
  const adviceKey = getAdviceKey(status)
  return (
    <StatusPlate
      title={t(getTitleKey(status))}
      advice={adviceKey && t(adviceKey, { distance: status.distanceText })}
      detail={detail}
      isGood={status.state === 'guiding' && !status.isEstimated}
    />
  )
}
