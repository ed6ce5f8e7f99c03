/**
 * Returns the `{ title, body }` of the background notification. `targetName` and `distance` are
 * text, or null when unknown. `interpolation` holds i18next's options of that name.
 */
export function formatBackgroundStatus(t, { state, targetName, distance }, interpolation) {
  const targetKey = distance === null ? 'target' : 'targetDistance'
  const bodyKey = targetName === null ? 'noTarget' : targetKey

  return {
    title: t(`connections.notification.states.${state}`),
    body: t(`connections.notification.${bodyKey}`, { targetName, distance, interpolation }),
  }
}
