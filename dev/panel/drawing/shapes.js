export function fillCircle(context, { x, y }, radiusPx, color) {
  context.beginPath()
  context.arc(x, y, radiusPx, 0, 2 * Math.PI)
  context.fillStyle = color
  context.fill()
}

export function strokeCircle(context, { x, y }, radiusPx, color) {
  context.beginPath()
  context.arc(x, y, radiusPx, 0, 2 * Math.PI)
  context.strokeStyle = color
  context.stroke()
}

/** Draws a soft elliptical patch of light. `axisRatio` is its minor axis over its major axis. */
export function fillGlow(context, { x, y }, { radiusPx, opacity, axisRatio = 1 }) {
  const gradient = context.createRadialGradient(0, 0, 0, 0, 0, radiusPx)
  gradient.addColorStop(0, `rgba(225, 235, 255, ${opacity})`)
  gradient.addColorStop(0.3, `rgba(225, 235, 255, ${opacity * 0.35})`)
  gradient.addColorStop(1, 'rgba(225, 235, 255, 0)')
  context.save()
  context.transform(1, 0, 0, axisRatio, x, y)
  fillCircle(context, { x: 0, y: 0 }, radiusPx, gradient)
  context.restore()
}
