/** Formats a point for SVG path data, to a tenth of a point. */
function formatPoint({ x, y }) {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`
}

/** A very short segment, which a round line cap turns into a dot as wide as the stroke. */
export function createDotPath(point) {
  return `M${formatPoint(point)}h.1`
}

export function createLinePath(points) {
  return `M${points.map(formatPoint).join('L')}`
}

export function createCirclePath({ x, y }, radius) {
  const halfArc = `a${radius} ${radius} 0 1 0`
  return `M${formatPoint({ x: x - radius, y })}${halfArc} ${2 * radius} 0${halfArc} ${-2 * radius} 0`
}
