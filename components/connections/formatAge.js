// Solves arrive about once a second, and the text must not flicker between them.
const JUST_NOW_SECONDS = 3

/** Formats an age as "just now", "12 s ago" or "5 min ago". */
export function formatAge(t, ageMs) {
  const seconds = Math.floor(ageMs / 1000)
  if (seconds < JUST_NOW_SECONDS) return t('connections.age.now')
  if (seconds < 60) return t('connections.age.seconds', { count: seconds })
  return t('connections.age.minutes', { count: Math.floor(seconds / 60) })
}
