import { useTranslation } from 'react-i18next'
import { formatClientRequest } from '../../utils/formatClientRequest'
import Notice from '../Notice'

/** On Guide: a client's sync with its undo, or why its slew or sync was refused. */
export default function RequestNotice({ request, onUndoSync }) {
  const { t } = useTranslation()
  if (!request) return null
  const { title, detail } = formatClientRequest(t, request)

  if (request.refusal) return <Notice message={`${title}\n${detail}`} />
  const action = { label: t('general.undo'), onPress: onUndoSync }
  return <Notice severity='info' message={title} action={action} />
}
