import { Body, Illumination, MoonPhase } from 'astronomy-engine'

const PRINCIPAL_PHASES = ['new', 'firstQuarter', 'full', 'lastQuarter']
const INTERMEDIATE_PHASES = ['waxingCrescent', 'waxingGibbous', 'waningGibbous', 'waningCrescent']
// A principal phase is an instant, but gives its name to about 18 hours on either side.
const PRINCIPAL_PHASE_TOLERANCE_DEG = 9

function getPhaseName(phaseDeg) {
  const nearestQuarter = Math.round(phaseDeg / 90)
  return Math.abs(phaseDeg - nearestQuarter * 90) <= PRINCIPAL_PHASE_TOLERANCE_DEG
    ? PRINCIPAL_PHASES[nearestQuarter % 4]
    : INTERMEDIATE_PHASES[Math.floor(phaseDeg / 90)]
}

/** Returns `{ illuminatedFraction, isWaxing, phaseName }`. */
export function getMoonPhase(timeMs) {
  const date = new Date(timeMs)
  const phaseDeg = MoonPhase(date)
  return {
    illuminatedFraction: Illumination(Body.Moon, date).phase_fraction,
    isWaxing: phaseDeg < 180,
    phaseName: getPhaseName(phaseDeg),
  }
}
