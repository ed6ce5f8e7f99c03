import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useViewport } from '../../theme/useViewport'
import AppText from '../AppText'
import Notice from '../Notice'
import PurchaseNotice from '../PurchaseNotice'
import SystemPromptButton from '../SystemPromptButton'

// The footer is pinned, so larger text would leave no room for the features.
const MAX_FONT_SCALE = 1.3

/** The price and renewal terms, with Buy and Restore. Takes `useOffer` and `usePurchases`. */
export default function PaywallActions({ offerState, purchases }) {
  const { t } = useTranslation()
  const { isLandscape } = useViewport()
  const { status, offer, reloadOffer } = offerState
  const { activeRequest } = purchases
  const columnClass = isLandscape ? 'flex-1' : 'w-full'

  // `period` is an ISO 8601 duration of one unit, such as P1Y or P3M.
  function formatPrice({ price, period }) {
    const count = Number(period.slice(1, -1))
    return t(`premium.pricePerPeriod.${period.at(-1)}`, { price, count })
  }

  return (
    <View className='mx-auto max-w-[872px] flex-1 gap-2'>
      <PurchaseNotice outcome={purchases.outcome} />
      <View className={`items-center gap-3 ${isLandscape ? 'flex-row' : 'flex-col'}`}>
        <View className={columnClass}>
          {status === 'failed' ? (
            <Notice
              message={t('premium.offerUnavailable')}
              action={{ label: t('general.retry'), onPress: reloadOffer }}
            />
          ) : (
            <View className='px-1'>
              <AppText variant='title' maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {offer ? formatPrice(offer) : t('premium.loadingPrice')}
              </AppText>
              <AppText variant='caption' color='muted' maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {t('premium.renewalTerms')}
              </AppText>
            </View>
          )}
        </View>

        <View className={`flex-row gap-2 ${columnClass}`}>
          <SystemPromptButton
            label={t('premium.restore')}
            isBusy={activeRequest === 'restore'}
            disabled={activeRequest === 'purchase'}
            onPress={purchases.restore}
            style={{ flex: 2 }}
          />
          <SystemPromptButton
            label={t('premium.buy')}
            variant='primary'
            isLarge
            isBusy={activeRequest === 'purchase' || status === 'loading'}
            disabled={activeRequest === 'restore' || status === 'failed'}
            onPress={() => purchases.purchase(offer.productId)}
            style={{ flex: 3 }}
          />
        </View>
      </View>
    </View>
  )
}
