export default {
  guide: 'Guide',
  catalog: 'Catalog',
  tonight: 'Tonight',
  log: 'Log',
  setup: 'Setup',
  telescopes: 'Telescopes',
  connections: 'Connections',
  settings: 'Settings',
}
