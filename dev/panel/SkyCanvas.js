import { useEffect, useEffectEvent, useRef } from 'react'

// The panel shares a thread with the app, so it redraws no more often than it must.
const MOVING_INTERVAL_MS = 30
const STILL_INTERVAL_MS = 250

/** A canvas that calls `onDraw(context, { width, height })`, more often while `tube` moves. */
export default function SkyCanvas({ tube, onDraw, ...canvasProps }) {
  const canvasRef = useRef(null)

  const redrawCanvas = useEffectEvent(() => {
    const canvas = canvasRef.current
    if (!canvas?.clientWidth) return
    const { clientWidth: width, clientHeight: height } = canvas
    canvas.width = width * devicePixelRatio
    canvas.height = height * devicePixelRatio
    const context = canvas.getContext('2d')
    context.scale(devicePixelRatio, devicePixelRatio)
    onDraw(context, { width, height })
  })

  useEffect(() => {
    let drawn = { timeMs: -Infinity, axisAngles: '' }
    let requestId = requestAnimationFrame(function handleFrame(timeMs) {
      requestId = requestAnimationFrame(handleFrame)
      const axisAngles = tube.getAxisAngles().join()
      const intervalMs = axisAngles === drawn.axisAngles ? STILL_INTERVAL_MS : MOVING_INTERVAL_MS
      if (timeMs - drawn.timeMs < intervalMs) return
      drawn = { timeMs, axisAngles }
      redrawCanvas()
    })
    return () => cancelAnimationFrame(requestId)
  }, [tube])

  return <canvas ref={canvasRef} role='img' {...canvasProps} />
}
