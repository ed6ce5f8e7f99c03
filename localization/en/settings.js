export default {
  display: 'Display',
  observing: 'Observing',
  locationAndTime: 'Location and time',
  subscription: 'Subscription',
  privacy: 'Privacy',
  choices: {
    nightMode: {
      label: 'Red night mode',
      options: { off: 'Off', on: 'On', auto: 'After sunset' },
    },
    screenOrientation: {
      label: 'Screen orientation',
      options: { auto: 'Automatic', portrait: 'Portrait', landscape: 'Landscape' },
    },
    angleUnit: {
      label: 'Angles',
      options: { decimal: 'Decimal 12.5°', sexagesimal: 'Minutes 12° 30′' },
    },
    lengthUnit: {
      label: 'Elevation',
      options: { meters: 'Meters', feet: 'Feet' },
    },
    locationSource: {
      label: 'Location source',
      options: { gps: 'GPS', manual: 'Type it in' },
    },
    timeSource: {
      label: 'Time source',
      options: { device: 'Phone clock', gps: 'GPS time' },
    },
    billingSource: {
      label: 'Billing',
      options: { store: 'App store', local: 'Local' },
    },
  },
  nightModeHint: 'Turns everything red and dims the screen.',
  orientationHint: 'Automatic holds still on Guide and Align.',
  magnitudeLimit: 'Magnitude limit',
  magnitudeLimitHint: 'The faintest objects to suggest. Higher is fainter.',
  site: '{{latitude}}, {{longitude}} · {{elevation}}\u00a0{{unit}}',
  noSite: 'No location yet',
  locationStatus: {
    manual: 'Typed in. The GPS will not change it.',
    idle: 'Allow location, or type it in.',
    locating: 'Waiting for the GPS.',
    fixed: 'From the GPS.',
    noFix: 'No GPS fix. Check that your phone’s location is on.',
    denied: 'Skytiller is not allowed to use the GPS.',
  },
  usingSavedSite: '{{problem}} Using the last saved location.',
  allowLocation: 'Allow location',
  openSystemSettings: 'Allow in phone settings',
  updateFix: 'Update from GPS',
  editLocation: 'Edit location',
  currentTime: 'Now {{time}}, {{date}}',
  coordinates: {
    latitude: {
      label: 'Latitude',
      hint: 'For south, add\u00a0S.',
      positive: '{{angle}} N',
      negative: '{{angle}} S',
    },
    longitude: {
      label: 'Longitude',
      hint: 'For west, add\u00a0W.',
      positive: '{{angle}} E',
      negative: '{{angle}} W',
    },
  },
  mirroredLongitude: 'East or west? Your time zone suggests {{longitude}}.',
  locationForm: {
    title: 'Your location',
    heading: 'Where is the telescope?',
    introduction: 'Type 48.85 or 48\u00a051\u00a0N, or paste a position from a map.',
    elevation: 'Elevation',
    elevationHint: 'Optional.',
  },
  diagnostics: 'Share diagnostics',
  diagnosticsHint: 'The app version and timings only. Never your location, notes or pictures.',
  version: 'Version {{version}}',
  dataCredits: 'Data credits',
  credits: [
    {
      subject: 'Stars',
      source: 'The Hipparcos catalog of the European Space Agency, by way of d3-celestial.',
    },
    {
      subject: 'Star names and constellations',
      source: 'd3-celestial, © Olaf Frohn. BSD 3-Clause license.',
    },
    {
      subject: 'Galaxies, nebulae and clusters',
      source:
        'Adapted from OpenNGC by Mattia Verga. Licensed under CC BY-SA 4.0: creativecommons.org/licenses/by-sa/4.0',
    },
    { subject: 'Sun, Moon and planets', source: 'Astronomy Engine, © Don Cross. MIT license.' },
    {
      subject: 'Typeface and icons',
      source: 'Baumans by Cyreal, SIL Open Font License. Ionicons by Ionic, MIT license.',
    },
  ],
}
