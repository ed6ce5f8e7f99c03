/**
 * Returns the `{ title, detail }` that describe a client's slew or sync. `targetName` is null for
 * a bare position. `interpolation` holds i18next's options of that name.
 */
export function formatClientRequest(t, { kind, targetName, refusal }, interpolation) {
  const outcome = refusal ? 'refused' : 'accepted'
  const form = targetName === null ? 'unnamed' : 'named'

  return {
    title: t(`connections.requests.${kind}.${outcome}.${form}`, { targetName, interpolation }),
    detail: refusal
      ? t(`connections.refusals.${refusal}`)
      : t(`connections.requests.${kind}.detail`),
  }
}
