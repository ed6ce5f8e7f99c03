/**
 * Returns the `{ title, detail }` that describe a client's slew or sync. `interpolation` holds
 * i18next's options of that name.
 */
export function formatClientRequest(t, { kind, targetName, refusal }, interpolation) {
  const key = `connections.requests.${kind}`

  return {
    title: t(`${key}.${refusal ? 'refused' : 'title'}`, { targetName, interpolation }),
    detail: t(refusal ? `connections.refusals.${refusal}` : `${key}.detail`),
  }
}
