import { createStoreBilling } from '../../services/storeBilling'

const PRODUCT_ID = 'app.skytiller.premium'
const PURCHASE = { productId: PRODUCT_ID, token: 'token', isPending: false, isFinished: false }

function createBilling(purchases, overrides = {}) {
  const nativeModule = {
    getProductAsync: async () => ({ price: '14,99 €', period: 'P1Y' }),
    getPurchasesAsync: async () => purchases,
    purchaseAsync: async () => ({ status: 'completed', purchases }),
    finishPurchaseAsync: jest.fn().mockResolvedValue(),
    syncPurchasesAsync: jest.fn().mockResolvedValue(),
    ...overrides,
  }
  const config = { premiumProductId: PRODUCT_ID, termsUrl: 'https://example.test/terms' }
  return { nativeModule, billing: createStoreBilling(nativeModule, config) }
}

test('the offer has the store’s price and only the configured links', async () => {
  expect(await createBilling([]).billing.getOffer()).toEqual({
    productId: PRODUCT_ID,
    price: '14,99 €',
    period: 'P1Y',
    legalLinks: [{ name: 'terms', url: 'https://example.test/terms' }],
  })
})

test.each([
  ['no purchase, as after a refund or expiry', []],
  ['a pending purchase', [{ ...PURCHASE, isPending: true }]],
  ['another product', [{ ...PURCHASE, productId: 'other' }]],
])('%s grants nothing and finishes nothing', async (_name, purchases) => {
  const { billing, nativeModule } = createBilling(purchases)
  expect((await billing.getEntitlement()).premium).toBe(false)
  expect(nativeModule.finishPurchaseAsync).not.toHaveBeenCalled()
})

test('a completed purchase is finished and grants premium', async () => {
  const { billing, nativeModule } = createBilling([{ ...PURCHASE, expiresAt: 1830000000000 }])
  expect(await billing.purchase(PRODUCT_ID)).toEqual({
    status: 'purchased',
    entitlement: { premium: true, productId: PRODUCT_ID, expiresAt: 1830000000000 },
  })
  expect(nativeModule.finishPurchaseAsync).toHaveBeenCalledWith('token')
})

test('a purchase that could not be finished is finished by the next check', async () => {
  const { billing, nativeModule } = createBilling([PURCHASE])
  nativeModule.finishPurchaseAsync.mockRejectedValueOnce(new Error('Service unavailable'))
  expect((await billing.purchase(PRODUCT_ID)).status).toBe('purchased')
  await billing.getEntitlement()
  expect(nativeModule.finishPurchaseAsync).toHaveBeenCalledTimes(2)
})

test('a payment that Google Play has not collected yet is pending', async () => {
  const { billing } = createBilling([{ ...PURCHASE, isPending: true }])
  expect(await billing.purchase(PRODUCT_ID)).toEqual({ status: 'pending' })
})

test.each(['cancelled', 'pending'])('the status %s carries no entitlement', async (status) => {
  const { billing } = createBilling([], { purchaseAsync: async () => ({ status }) })
  expect(await billing.purchase(PRODUCT_ID)).toEqual({ status })
})

test('a purchase that does not verify is rejected', async () => {
  await expect(createBilling([]).billing.purchase(PRODUCT_ID)).rejects.toThrow('no verified')
})

test('restoring finds a purchase that only a sync brings to the device', async () => {
  const purchases = []
  const syncPurchasesAsync = async () => purchases.push(PURCHASE)
  const { billing } = createBilling(purchases, { syncPurchasesAsync })
  expect((await billing.restore()).premium).toBe(true)
})

test('a build without the native module fails the check instead of answering it', async () => {
  const billing = createStoreBilling(null, { premiumProductId: PRODUCT_ID })
  await expect(billing.getEntitlement()).rejects.toThrow('no StoreBilling module')
})
