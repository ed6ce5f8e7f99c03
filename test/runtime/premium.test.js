import { createRuntime } from '../../runtime/createRuntime'
import { PREMIUM_FEATURES, selectSubscriptionStatus } from '../../stores/entitlementStore'
import { MS_PER_DAY } from '../../utils/units'
import { setPremium } from '../support/setPremium'
import { createTestServices } from '../support/testServices'

const REPLY_MS = 300

/** Returns the services of a phone whose subscription was confirmed just now. */
async function createSubscribedPhone() {
  const services = createTestServices()
  const runtime = await createRuntime(services)
  await setPremium(runtime, true)
  await services.clock.advance(REPLY_MS)
  await runtime.stores.repository.flushWrites()
  const checkedAtMs = services.clock.getTimeMs()

  async function launchOnDay(day) {
    services.clock.setTimeMs(checkedAtMs + day * MS_PER_DAY)
    const relaunched = await createRuntime(services)
    await services.clock.advance(0)
    return relaunched
  }

  return { ...services, launchOnDay }
}

async function settleRequest({ services }, request) {
  await services.clock.advance(REPLY_MS)
  return request
}

function getStatus({ stores }) {
  return selectSubscriptionStatus(stores.entitlement.getState()).status
}

describe('the gate', () => {
  test.each([true, false])(
    'gives every feature the same answer when premium is %s',
    async (isPremium) => {
      const runtime = await createRuntime(createTestServices())
      await setPremium(runtime, isPremium)
      expect(PREMIUM_FEATURES.map(runtime.premium.canUse)).toEqual(Array(4).fill(isPremium))
    }
  )

  test('rejects a misspelled feature', async () => {
    const { premium } = await createRuntime(createTestServices())
    expect(() => premium.canUse('server')).toThrow('Unknown feature: server')
  })

  test('ignores a stored billing source that the entry point did not supply', async () => {
    const { billing, ...services } = createTestServices()
    const { premium } = await createRuntime({ ...services, billing: { store: billing.local } })
    premium.selectBillingSource('local')
    expect(premium.getBillingSource()).toBe('store')
  })
})

describe('the cached entitlement', () => {
  test.each([
    [5, true, 'cached'],
    [30, true, 'cached'],
    [31, false, 'unconfirmed'],
  ])('offline on day %i, premium is %s', async (day, expected, expectedStatus) => {
    const phone = await createSubscribedPhone()
    phone.network.setOnline(false)
    const runtime = await phone.launchOnDay(day)
    expect(runtime.premium.canUse('servers')).toBe(expected)
    expect(getStatus(runtime)).toBe(expectedStatus)
  })

  test('holds when the store refuses the check', async () => {
    const phone = await createSubscribedPhone()
    phone.billing.local.setBehavior('fail')
    const runtime = await phone.launchOnDay(5)
    await phone.clock.advance(REPLY_MS)
    expect(getStatus(runtime)).toBe('cached')
  })

  test('takes over from a check that lasts 5 s', async () => {
    const phone = await createSubscribedPhone()
    phone.billing.local.setBehavior('timeout')
    const runtime = await phone.launchOnDay(5)
    await phone.clock.advance(4999)
    expect(getStatus(runtime)).toBe('paid')
    await phone.clock.advance(1)
    expect(getStatus(runtime)).toBe('cached')
  })

  test('starts another 30 days at each successful check', async () => {
    const phone = await createSubscribedPhone()
    await phone.launchOnDay(40)
    await phone.clock.advance(REPLY_MS)
    phone.network.setOnline(false)
    expect((await phone.launchOnDay(69)).premium.canUse('servers')).toBe(true)
  })

  test('ends at once when the store says that the subscription has', async () => {
    const phone = await createSubscribedPhone()
    const runtime = await phone.launchOnDay(1)
    await settleRequest(runtime, phone.billing.local.setSubscription('expired'))
    expect(runtime.premium.canUse('servers')).toBe(false)
    expect(getStatus(runtime)).toBe('ended')
  })

  test.each([
    ['survives a clock set back by a year', [5, -365], true],
    ['is not revived by a clock set back', [31, 5], false],
    ['is not extended by a clock set back', [20, 0, 11], false],
  ])('%s', async (_name, days, expected) => {
    const phone = await createSubscribedPhone()
    phone.network.setOnline(false)
    let runtime
    for (const day of days) runtime = await phone.launchOnDay(day)
    expect(runtime.premium.canUse('servers')).toBe(expected)
  })
})

describe('buying and restoring', () => {
  test.each([
    ['succeed', 'purchased', true],
    ['cancel', 'cancelled', false],
    ['pending', 'pending', false],
    ['fail', 'failed', false],
  ])('a store set to %s gives %s', async (behavior, expectedOutcome, expectedPremium) => {
    const runtime = await createRuntime(createTestServices())
    runtime.services.billing.local.setBehavior(behavior)
    const outcome = await settleRequest(runtime, runtime.premium.purchase('local.premium'))
    expect(outcome).toBe(expectedOutcome)
    expect(runtime.premium.canUse('servers')).toBe(expectedPremium)
  })

  test('a pending purchase unlocks Premium when it is approved', async () => {
    const runtime = await createRuntime(createTestServices())
    const billing = runtime.services.billing.local
    billing.setBehavior('pending')
    await settleRequest(runtime, runtime.premium.purchase('local.premium'))

    await settleRequest(runtime, billing.setSubscription('premium'))
    expect(runtime.premium.canUse('servers')).toBe(true)
  })

  test('a slow check that began before the purchase does not undo it', async () => {
    const services = createTestServices()
    services.billing.local.getEntitlement = () =>
      new Promise((resolve) => services.clock.setTimeout(() => resolve({ premium: false }), 2000))
    const { premium } = await createRuntime(services)
    premium.purchase('local.premium')
    await services.clock.advance(3000)
    expect(premium.canUse('servers')).toBe(true)
  })

  test('restoring offline fails and keeps the cache', async () => {
    const phone = await createSubscribedPhone()
    phone.network.setOnline(false)
    const { premium } = await phone.launchOnDay(5)
    expect(await premium.restore()).toBe('failed')
    expect(premium.canUse('servers')).toBe(true)
  })
})
