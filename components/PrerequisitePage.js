import { useTranslation } from 'react-i18next'
import Button from './Button'
import EmptyState from './EmptyState'
import Page from './Page'
import SystemPromptButton from './SystemPromptButton'

const PREREQUISITES = {
  cameraUndetermined: { icon: 'camera-outline', ActionControl: SystemPromptButton },
  cameraDenied: { icon: 'camera-outline', ActionControl: SystemPromptButton },
  location: { icon: 'location-outline', ActionControl: Button },
  telescope: { icon: 'telescope-outline', ActionControl: Button },
  alignment: { icon: 'locate-outline', ActionControl: Button },
  target: { icon: 'planet-outline', ActionControl: Button },
}

/** Explains what Guide or Align still needs, with a button to it. Props: `usePrerequisite`. */
export default function PrerequisitePage({ name, onResolve }) {
  const { t } = useTranslation()
  const { icon, ActionControl } = PREREQUISITES[name]

  return (
    <Page>
      <EmptyState
        icon={icon}
        title={t(`guide.prerequisites.${name}.title`)}
        message={t(`guide.prerequisites.${name}.message`)}
      >
        <ActionControl
          label={t(`guide.prerequisites.${name}.action`)}
          variant='primary'
          isLarge
          onPress={onResolve}
        />
      </EmptyState>
    </Page>
  )
}
