/** Returns whether the panel's "up" is south: on an equatorial mount it leads to the visible pole. */
export function isSouthUp({ mount, site }) {
  return mount === 'eq' && site.latitude < 0
}

/** Moves the tube onto another kind of `mount`, still pointing the same way. */
export function changeMount(simulator, mount) {
  if (mount === simulator.getConditions().mount) return
  const direction = simulator.tube.getDirection()
  simulator.setConditions({ mount })
  simulator.tube.turnToDirection(direction, { pierSide: 'east' })
}
