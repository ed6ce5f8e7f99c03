import { useTranslation } from 'react-i18next'
import Button from '../Button'
import IconRow from '../IconRow'
import Panel from '../Panel'

/** What came of a client's newest slew or sync. LX200 clients cannot always show a refusal. */
export default function RequestPanel({ request, onOpenGuide, onUndoSync }) {
  const { t } = useTranslation()
  const { kind, targetName, refusal } = request

  if (refusal) {
    return (
      <Panel role='alert'>
        <IconRow
          icon='warning-outline'
          tone='warning'
          title={t(`connections.requests.${kind}.refused`, { targetName })}
          detail={t(`connections.refusals.${refusal}`)}
        />
      </Panel>
    )
  }

  const isSlew = kind === 'slew'
  return (
    <Panel role='alert' className='gap-3'>
      <IconRow
        icon={isSlew ? 'navigate-outline' : 'sync-outline'}
        title={t(`connections.requests.${kind}.title`, { targetName })}
        detail={t(`connections.requests.${kind}.detail`)}
      />
      <Button
        label={t(`connections.requests.${kind}.action`)}
        icon={isSlew ? 'locate-outline' : 'arrow-undo-outline'}
        variant={isSlew ? 'primary' : 'secondary'}
        onPress={isSlew ? onOpenGuide : onUndoSync}
      />
    </Panel>
  )
}
