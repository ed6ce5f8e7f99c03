import { buildConfig } from '../../../services/buildConfig'
import { phone } from './phone'

const PURCHASE = {
  productId: buildConfig.premiumProductId,
  token: 'token',
  isPending: false,
  isFinished: true,
}

/** Stands in for the native side of modules/store-billing. */
export default {
  getProductAsync: async () => ({ price: '$14.99', period: 'P1Y' }),
  getPurchasesAsync: async () => (phone.isSubscribed ? [PURCHASE] : []),
  syncPurchasesAsync: async () => {},
  addListener: () => ({ remove() {} }),
}
