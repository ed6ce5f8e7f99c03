// Photographers write exposures shorter than this as fractions of a second.
const MIN_DECIMAL_MS = 300

/** Formats `{ exposureMs, iso, stackCount }` as "0.5 s · ISO 800" or "8 × 1/8 s · ISO 3200". */
export function formatExposure({ exposureMs, iso, stackCount = 1 }) {
  const seconds =
    exposureMs < MIN_DECIMAL_MS
      ? `1/${Math.round(1000 / exposureMs)}`
      : Number((exposureMs / 1000).toFixed(1))
  const duration = stackCount > 1 ? `${stackCount} × ${seconds} s` : `${seconds} s`
  return iso ? `${duration} · ISO ${Math.round(iso)}` : duration
}
