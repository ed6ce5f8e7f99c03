export default {
  seePremium: 'See Premium',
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
