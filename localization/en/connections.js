export default {
  address: {
    wifi: 'This phone’s address',
    hotspot: 'This phone’s address on its hotspot',
    tethering: 'This phone’s address by cable or Bluetooth',
    none: 'No local network',
    noneHint: 'Join Wi-Fi or turn on this phone’s hotspot. Mobile data and VPNs are never used.',
  },
  position: {
    off: { title: 'Not sharing', detail: 'Turn on a server to start.' },
    noCamera: { title: 'No position', detail: 'Skytiller needs the camera to see the stars.' },
    noLocation: { title: 'No location', detail: 'Gotos are refused until a location is set.' },
    notAligned: { title: 'Not aligned', detail: 'Other apps see the pole until you align.' },
    searching: { title: 'Looking for stars', detail: 'The position is not live yet.' },
    live: { title: 'Position is live', detail: 'Solved {{age}}' },
    estimated: { title: 'Position is estimated', detail: 'From the gyroscope. Solved {{age}}' },
    stale: { title: 'Position is out of date', detail: 'Last solved {{age}}' },
    finishSetup: 'Finish setup',
  },
  age: {
    now: 'just now',
    seconds: '{{count}} s ago',
    minutes: '{{count}} min ago',
  },
  serversTitle: 'Servers',
  servers: {
    lx200: { name: 'LX200', label: 'LX200 server', hint: 'SkySafari' },
    alpaca: { name: 'Alpaca', label: 'Alpaca server', hint: 'ASCOM programs' },
    indi: { name: 'INDI', label: 'INDI server', hint: 'KStars, Stellarium' },
  },
  port: 'Port',
  portLabel: '{{server}} port',
  serverErrors: {
    portInUse: 'Port in use',
    failed: 'The server could not run. Try again.',
  },
  epoch: {
    label: 'Epoch',
    jnow: 'JNow',
    j2000: 'J2000',
  },
  clients: {
    limit: 'Each server takes up to 4.',
    connected_zero: 'No clients connected',
    connected_one: '{{count}} client connected',
    connected_other: '{{count}} clients connected',
    entry: '{{address}} · {{server}}',
  },
  lastCommand: {
    title: 'Last command',
    none: 'None yet',
    source: '{{server}} · {{age}}',
  },
  requests: {
    slew: {
      accepted: { named: 'Target: {{targetName}}', unnamed: 'New target' },
      detail: 'Sent by another app.',
      action: 'Open Guide',
      refused: { named: 'Goto refused: {{targetName}}', unnamed: 'Goto refused' },
    },
    sync: {
      accepted: { named: 'Synced on {{targetName}}', unnamed: 'Alignment synced' },
      detail: 'Another app changed the alignment.',
      action: 'Undo sync',
      refused: { named: 'Sync refused: {{targetName}}', unnamed: 'Sync refused' },
    },
  },
  refusals: {
    noLocation: 'Set your location in Settings first.',
    noTelescope: 'Add a telescope first.',
    belowHorizon: 'It is below the horizon.',
    nearSun: 'It is too close to the Sun.',
    noFreshSolve: 'Hold the telescope still, then sync again.',
    implausible: 'The telescope points too far from it.',
  },
  background: {
    label: 'Keep solving in background',
    offHint: 'Without it, the servers pause when you leave Skytiller.',
    onHint: 'A planetarium on this phone connects to 127.0.0.1.',
    keepOpenTitle: 'Keep Skytiller open',
    keepOpen:
      'This phone cannot solve in the background. The servers pause when you leave the app and resume when you return.',
    actions: { notificationsNeeded: 'Allow notifications', notificationsDenied: 'Open settings' },
    errors: {
      noCameraPermission: 'Allow the camera first.',
      notificationsNeeded:
        'It needs a notification, which shows the distance and lets you stop it.',
      notificationsDenied: 'Turn on notifications for Skytiller in the phone’s settings.',
      autoExposure: 'The Auto exposure preset stops in the background. Choose another in Settings.',
      failed: 'Android did not allow background solving. Try again, or keep Skytiller open.',
    },
  },
  notification: {
    channel: 'Background solving',
    stop: 'Stop',
    states: {
      searching: 'Searching',
      solving: 'Solving',
      solved: 'Position is live',
      guiding: 'Guiding',
      centered: 'Centered',
      lost: 'Lost',
      targetBelowHorizon: 'The target is below the horizon',
      targetNearSun: 'The target is too close to the Sun',
      tubeNearSun: 'Near the Sun: do not look',
    },
    noTarget: 'Send a goto from your planetarium.',
    target: '{{targetName}}',
    targetDistance: '{{distance}} to {{targetName}}',
  },
  setup: {
    title: 'How to connect',
    hint: 'Put both devices on the same Wi-Fi, or join this phone’s hotspot.',
    unknownAddress: 'this phone’s address',
    turnOn: 'Turn on {{server}}',
    useEpoch: 'Use {{epoch}}',
    skySafari: {
      name: 'SkySafari',
      steps: {
        1: 'In Settings, Telescope, add a device.',
        2: 'Choose <entry>Meade LX200 Classic</entry> and the mount <entry>Alt\u2011Az.\u00a0GoTo</entry>.',
        3: 'Connect by Wi-Fi to <entry>{{address}}</entry>, port\u00a0<entry>{{port}}</entry>.',
        4: 'GoTo sets the target here. Align corrects the alignment.',
      },
    },
    stellariumMobile: {
      name: 'Stellarium Mobile',
      steps: {
        1: 'Open the telescope control of Stellarium Plus, and choose a network link.',
        2: 'Enter <entry>{{address}}</entry>, port\u00a0<entry>{{port}}</entry>.',
        3: 'Keep the LX200 epoch on J2000 here, or positions are off by up to 0.4°.',
      },
    },
    stellarium: {
      name: 'Stellarium',
      steps: {
        1: 'Load the Telescope Control plug-in and add a telescope.',
        2: 'Choose <entry>INDI/INDIGO</entry>, not “external software”.',
        3: 'Enter <entry>{{address}}</entry>, port\u00a0<entry>{{port}}</entry>, refresh the devices and pick <entry>Skytiller</entry>.',
        4: 'Connect. Slew sets the target here.',
      },
    },
    kstars: {
      name: 'KStars',
      steps: {
        1: 'Open Tools, Devices, Device Manager, then the Client tab. Ekos is not needed.',
        2: 'Add <entry>{{address}}</entry>, port\u00a0<entry>{{port}}</entry>, and connect.',
        3: 'Right-click an object and choose Skytiller, then Goto.',
      },
    },
  },
  privacy:
    'While a server is on, anyone on this network and other apps on this phone can read your location, set the target and sync the alignment.',
}
