import { useTranslation } from 'react-i18next'
import { formatExposure } from '../../utils/formatExposure'
import StatusPlate from '../StatusPlate'

/** The outcome of the newest solve on Align, with advice when it failed. */
export default function AlignStatus({ result, exposure }) {
  const { t } = useTranslation()

  if (!result) return <StatusPlate title={t('align.states.waiting')} />
  if (!result.solved) {
    return (
      <StatusPlate
        title={t('align.states.unsolved')}
        advice={t(`align.failures.${result.reason}`)}
      />
    )
  }
  const solveDetail = t('align.solveDetail', { starCount: result.starsMatched })
  const detail = exposure ? `${solveDetail} · ${formatExposure(exposure)}` : solveDetail
  return <StatusPlate title={t('align.states.solved')} detail={detail} isGood />
}
