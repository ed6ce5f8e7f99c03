import { useTranslation } from 'react-i18next'
import { getElementsAgeDays } from '../../sky/comet'
import { DAYS_PER_YEAR } from '../../utils/units'
import Notice from '../Notice'

/** Says how old a comet's `orbit` is, as a warning once it is over a year old. */
export default function ElementsAgeNotice({ orbit, timeMs }) {
  const { t } = useTranslation()
  const ageDays = getElementsAgeDays(orbit, timeMs)

  if (ageDays === null)
    return <Notice severity='info' message={t('targetDetail.undatedElements')} />
  // The planets perturb an orbit enough to move a comet by degrees within a few years.
  if (ageDays > DAYS_PER_YEAR) {
    const count = Math.floor(ageDays / DAYS_PER_YEAR)
    return <Notice message={t('targetDetail.oldElements', { count })} />
  }
  const count = Math.max(0, Math.floor(ageDays))
  return <Notice severity='info' message={t('targetDetail.recentElements', { count })} />
}
