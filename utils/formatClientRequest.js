/**
 * Returns the `{ title, detail }` that describe a client's slew or sync. `targetName` is null for
 * a bare position. `interpolation` holds i18next's options of that name.
 */
export function formatClientRequest(t, { kind, targetName, refusal }, interpolation) {
  const key = `connections.requests.${kind}`
  const context = targetName === null ? 'unnamed' : undefined

  return {
    title: t(`${key}.${refusal ? 'refused' : 'title'}`, { targetName, context, interpolation }),
    detail: t(refusal ? `connections.refusals.${refusal}` : `${key}.detail`),
  }
}
