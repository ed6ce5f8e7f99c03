import { useRef } from 'react'
import { RADIANS_PER_DEG } from '../simulator/geometry'

const CLICK_TOLERANCE_PX = 4
// Limits how fast the main axis spins when the tube points almost along it.
const MIN_SIDEWAYS_SCALE = 0.2

/** Returns the pointer handlers of a view `fovDeg` wide in which the sky follows a drag. */
export function useSkyDrag({ tube, fovDeg, onPush, onClick }) {
  const dragRef = useRef(null)

  return {
    onPointerDown({ currentTarget, pointerId, clientX, clientY }) {
      currentTarget.setPointerCapture(pointerId)
      dragRef.current = { clientX, clientY, distancePx: 0 }
    },

    onPointerMove({ currentTarget, pointerId, clientX, clientY }) {
      if (!currentTarget.hasPointerCapture(pointerId)) return
      const drag = dragRef.current
      const [dx, dy] = [clientX - drag.clientX, clientY - drag.clientY]
      dragRef.current = { clientX, clientY, distancePx: drag.distancePx + Math.hypot(dx, dy) }
      const degPerPx = fovDeg / currentTarget.clientWidth
      const sidewaysScale = Math.abs(Math.cos(tube.getAxisAngles()[1] * RADIANS_PER_DEG))
      onPush((-dx * degPerPx) / Math.max(MIN_SIDEWAYS_SCALE, sidewaysScale), dy * degPerPx)
    },

    onClick(event) {
      if (dragRef.current?.distancePx < CLICK_TOLERANCE_PX) onClick?.(event)
    },
  }
}
