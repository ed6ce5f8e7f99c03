import { useTranslation } from 'react-i18next'
import { formatClientRequest } from '../../utils/formatClientRequest'
import Button from '../Button'
import IconRow from '../IconRow'
import Panel from '../Panel'

/** What came of a client's newest slew or sync. LX200 clients cannot always show a refusal. */
export default function RequestPanel({ request, onOpenGuide, onUndoSync }) {
  const { t } = useTranslation()
  const texts = formatClientRequest(t, request)

  if (request.refusal) {
    return (
      <Panel role='alert'>
        <IconRow icon='warning-outline' tone='warning' {...texts} />
      </Panel>
    )
  }

  const isSlew = request.kind === 'slew'
  return (
    <Panel role='alert' className='gap-3'>
      <IconRow icon={isSlew ? 'navigate-outline' : 'sync-outline'} {...texts} />
      <Button
        label={t(`connections.requests.${request.kind}.action`)}
        icon={isSlew ? 'locate-outline' : 'arrow-undo-outline'}
        variant={isSlew ? 'primary' : 'secondary'}
        onPress={isSlew ? onOpenGuide : onUndoSync}
      />
    </Panel>
  )
}
