export const WORLD_STORAGE_KEY = 'skytiller-dev/world'

/** A moonless evening with the tube beside Betelgeuse, and a phone that has been asked nothing. */
export const FRESH_WORLD = {
  timeMs: Date.parse('2027-01-07T21:00:00Z'),
  axisAngles: [152, 47],
  conditions: { cameraPermission: 'undetermined', locationPermission: 'undetermined' },
}

export function loadWorld() {
  return { ...FRESH_WORLD, ...JSON.parse(localStorage.getItem(WORLD_STORAGE_KEY)) }
}

export function saveWorld({ clock, simulator }) {
  const world = {
    timeMs: clock.getTimeMs(),
    axisAngles: simulator.tube.getAxisAngles(),
    conditions: simulator.getConditions(),
  }
  localStorage.setItem(WORLD_STORAGE_KEY, JSON.stringify(world))
}

/** Reloads the page as a fresh install. */
export function eraseAppData() {
  // Added last, this listener runs after the one that saves the world.
  window.addEventListener('pagehide', () => {
    const appKeys = Object.keys(localStorage).filter((key) => key.startsWith('skytiller'))
    for (const key of appKeys) localStorage.removeItem(key)
  })
  location.reload()
}
