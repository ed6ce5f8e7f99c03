import { useState } from 'react'
import { useStore } from 'zustand'
import { BILLING_BEHAVIORS, SUBSCRIPTION_STATES } from '../../services/localBilling'
import ChoiceRow from '../controls/ChoiceRow'
import ValueRow from '../controls/ValueRow'

export default function PremiumSection({ services }) {
  const billing = services.billing.local
  const [behavior, setBehavior] = useState(billing.getBehavior)
  const { isDimmed, orientationLock } = useStore(services.display.stateStore)
  const { events } = useStore(services.diagnostics.stateStore)

  function handleBehaviorChange(value) {
    billing.setBehavior(value)
    setBehavior(value)
  }

  return (
    <>
      <ChoiceRow label='Make it' options={SUBSCRIPTION_STATES} onChange={billing.setSubscription} />
      <ChoiceRow
        label='The store will'
        options={BILLING_BEHAVIORS}
        value={behavior}
        onChange={handleBehaviorChange}
      />
      <ValueRow label='Screen dimmed' value={isDimmed ? 'Yes' : 'No'} />
      <ValueRow label='Orientation lock' value={orientationLock} />
      <ValueRow label='Diagnostics events' value={events.length} />
    </>
  )
}
