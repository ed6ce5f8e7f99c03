import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { formatTime } from '../../utils/formatTime'
import Button from '../Button'
import IconRow from '../IconRow'
import PurchaseNotice from '../PurchaseNotice'
import SystemPromptButton from '../SystemPromptButton'
import SettingChoice from './SettingChoice'
import SettingsSection from './SettingsSection'

const BUTTON_STYLE = { flexGrow: 1, flexBasis: 200 }

/** `subscription` comes from `useSubscription` and `purchases` from `usePurchases`. */
export default function SubscriptionSettings({ subscription, purchases, onOpenPaywall }) {
  const { t } = useTranslation()
  const { status, statusTimeMs, isPremium, billingSources } = subscription
  const date = statusTimeMs && formatTime(statusTimeMs, 'date')

  return (
    <SettingsSection title={t('settings.subscription')}>
      <View className='gap-3'>
        <IconRow
          icon={isPremium ? 'sparkles' : 'sparkles-outline'}
          title={isPremium ? t('premium.active') : t('premium.free')}
          detail={t(`premium.status.${status}`, { date })}
        />
        <View className='flex-row flex-wrap gap-2'>
          {isPremium ? (
            <SystemPromptButton
              label={t('premium.manage')}
              icon='open-outline'
              onPress={subscription.openStoreSubscriptions}
              style={BUTTON_STYLE}
            />
          ) : (
            <Button
              label={t('premium.seePremium')}
              icon='sparkles-outline'
              variant='primary'
              onPress={onOpenPaywall}
              style={BUTTON_STYLE}
            />
          )}
          <SystemPromptButton
            label={t('premium.restorePurchases')}
            icon='refresh'
            isBusy={purchases.activeRequest === 'restore'}
            onPress={purchases.restore}
            style={BUTTON_STYLE}
          />
        </View>
        <PurchaseNotice outcome={purchases.outcome} />
      </View>

      {billingSources.length > 1 && (
        <SettingChoice
          name='billingSource'
          values={billingSources}
          value={subscription.billingSource}
          onChange={subscription.selectBillingSource}
        />
      )}
    </SettingsSection>
  )
}
