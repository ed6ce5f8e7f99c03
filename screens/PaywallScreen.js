import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import AppText from '../components/AppText'
import Page from '../components/Page'
import PaywallActions from '../components/paywall/PaywallActions'
import PlanComparison from '../components/paywall/PlanComparison'
import ScrollArea from '../components/ScrollArea'
import StarryMark from '../components/StarryMark'
import SystemPromptButton from '../components/SystemPromptButton'
import { useAppStore } from '../hooks/useAppStore'
import { useOffer } from '../hooks/useOffer'
import { useOfferedFeatures } from '../hooks/useOfferedFeatures'
import { usePurchases } from '../hooks/usePurchases'
import { useRuntime } from '../hooks/useRuntime'
import { useViewport } from '../theme/useViewport'

// On a shorter screen the features need all the room.
const MIN_HEIGHT_FOR_HEADLINE = 720

export default function PaywallScreen({ navigation, route }) {
  const { t } = useTranslation()
  const { height } = useViewport()
  const { system } = useRuntime().services
  const isPremium = useAppStore('entitlement', (state) => state.isPremium)
  const features = useOfferedFeatures(route.params?.feature)
  const offerState = useOffer()
  const purchases = usePurchases()
  const legalLinks = offerState.offer?.legalLinks ?? []

  // This covers a purchase, a restore and a pending purchase that is approved meanwhile.
  useEffect(() => {
    if (isPremium) navigation.goBack()
  }, [isPremium, navigation])

  return (
    <Page
      title={t('premium.title')}
      onBack={navigation.goBack}
      footer={<PaywallActions offerState={offerState} purchases={purchases} />}
    >
      <ScrollArea className='w-full max-w-4xl grow justify-center gap-3 self-center p-3'>
        {height >= MIN_HEIGHT_FOR_HEADLINE && (
          <View className='max-h-96 grow gap-2 pb-2'>
            <StarryMark size={56} />
            <AppText variant='title' className='text-center'>
              {t('premium.headline')}
            </AppText>
          </View>
        )}
        <PlanComparison features={features} />
        {legalLinks.length > 0 && (
          <View className='flex-row flex-wrap justify-center'>
            {legalLinks.map(({ name, url }) => (
              <SystemPromptButton
                key={name}
                label={t(`premium.legalLinks.${name}`)}
                icon='open-outline'
                variant='plain'
                onPress={() => system.openUrl(url)}
              />
            ))}
          </View>
        )}
      </ScrollArea>
    </Page>
  )
}
