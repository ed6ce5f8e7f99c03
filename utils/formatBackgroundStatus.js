import { formatClientRequest } from './formatClientRequest'

/**
 * Returns the `{ title, body }` of the background notification. `targetName` and `distance` are
 * text, or null when unknown. A client's `request` replaces both lines. `interpolation` holds
 * i18next's options of that name.
 */
export function formatBackgroundStatus(t, { state, targetName, distance, request }, interpolation) {
  if (request) {
    const { title, detail } = formatClientRequest(t, request, interpolation)
    return { title, body: detail }
  }
  const targetKey = distance === null ? 'target' : 'targetDistance'
  const bodyKey = targetName === null ? 'noTarget' : targetKey

  return {
    title: t(`connections.notification.states.${state}`),
    body: t(`connections.notification.${bodyKey}`, { targetName, distance, interpolation }),
  }
}
