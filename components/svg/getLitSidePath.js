/**
 * Returns the SVG path of the sunlit part of a disk of radius 100 at the origin, north up.
 * The terminator is half an ellipse whose width follows the illuminated fraction.
 */
export function getLitSidePath({ illuminatedFraction, isLitFromWest }) {
  const terminatorRadius = 100 * Math.abs(2 * illuminatedFraction - 1)
  const limbSweep = isLitFromWest ? 1 : 0
  const terminatorSweep = illuminatedFraction > 0.5 ? limbSweep : 1 - limbSweep
  const limb = `A100 100 0 0 ${limbSweep} 0 100`
  const terminator = `A${terminatorRadius} 100 0 0 ${terminatorSweep} 0 -100`
  return `M0 -100${limb}${terminator}z`
}
