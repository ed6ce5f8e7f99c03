import { useTranslation } from 'react-i18next'
import Button from './Button'
import IconRow from './IconRow'
import Panel from './Panel'

/** A panel that says what a locked `feature` does and leads to the Paywall. */
export default function PremiumPrompt({ feature, onOpenPaywall }) {
  const { t } = useTranslation()

  return (
    <Panel className='gap-3'>
      <IconRow
        icon='lock-closed-outline'
        title={t(`premium.features.${feature}.locked`)}
        detail={t(`premium.features.${feature}.description`)}
      />
      <Button
        label={t('premium.seePremium')}
        icon='sparkles-outline'
        variant='primary'
        onPress={onOpenPaywall}
      />
    </Panel>
  )
}
