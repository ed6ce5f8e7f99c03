export default {
  title: 'Skytiller Premium',
  headline: 'More from every clear night',
  seePremium: 'See Premium',
  buy: 'Buy Premium',
  restore: 'Restore',
  restorePurchases: 'Restore purchases',
  alwaysFree: 'Always free',
  freeFeatures: [
    'Guide, with plate solving that works offline',
    'The whole Catalog, and 3 objects of your own',
    'Your observing Log',
    'Red night mode',
  ],
  loadingPrice: 'Getting the price…',
  pricePerPeriod: {
    D_one: '{{price}} a day',
    D_other: '{{price}} every {{count}} days',
    W_one: '{{price}} a week',
    W_other: '{{price}} every {{count}} weeks',
    M_one: '{{price}} a month',
    M_other: '{{price}} every {{count}} months',
    Y_one: '{{price}} a year',
    Y_other: '{{price}} every {{count}} years',
  },
  renewalTerms:
    'Renews automatically. Cancel in your app store account at least 24 hours before it renews.',
  legalLinks: { terms: 'Terms of use', privacy: 'Privacy policy' },
  offerUnavailable: 'The store cannot be reached. Check your connection.',
  outcomes: {
    restored: 'Premium is restored.',
    pending: 'Your purchase is waiting for approval. Premium unlocks when it goes through.',
    nothingToRestore: 'This store account has no active subscription.',
    failed: 'The store could not be reached, or declined. Check your connection and try again.',
  },
  active: 'Premium is active',
  free: 'Free version',
  status: {
    free: 'Guide, Catalog, Log and night mode are yours for good.',
    active: 'Manage it in your app store account.',
    paid: 'Paid until {{date}}. Manage it in your app store account.',
    cached: 'The store cannot be reached. Premium keeps working until {{date}}.',
    unconfirmed: 'Premium has not been confirmed for 30 days. Go online to unlock it again.',
    ended: 'Your subscription has ended. Everything that you saved is still here.',
  },
  features: {
    bestTonight: {
      title: 'Best Tonight',
      description: 'The finest objects in your sky right now, ranked.',
      locked: 'Best Tonight is part of Premium',
    },
    servers: {
      title: 'Planetarium connections',
      description:
        'See the telescope in other apps and send it targets, over LX200, Alpaca or INDI.',
      locked: 'Connections are part of Premium',
    },
    background: {
      title: 'Background solving',
      description: 'Keep the position live while another app is on screen.',
      locked: 'Background solving is part of Premium',
    },
    unlimitedUserObjects: {
      title: 'Unlimited own objects',
      description: 'Add as many comets and custom targets as you like.',
      locked: 'The free version keeps 3 objects of your own',
    },
  },
}
