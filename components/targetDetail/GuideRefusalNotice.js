import { useTranslation } from 'react-i18next'
import Notice from '../Notice'

/** Says why Guide is unavailable for the target of `detail`, if it is. */
export default function GuideRefusalNotice({ detail }) {
  const { t } = useTranslation()
  const { refusal, actions } = detail

  if (!refusal) return null
  const settingsAction = { label: t('navigation.settings'), onPress: actions.openSettings }
  return (
    <Notice
      message={t(`targetDetail.refusals.${refusal}`)}
      action={refusal === 'noLocation' ? settingsAction : undefined}
    />
  )
}
