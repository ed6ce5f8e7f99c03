import { useEffect } from 'react'

export const PUSH_DIRECTIONS = [
  { key: 'ArrowUp', icon: 'arrow-up', name: 'up', right: 0, up: 1 },
  { key: 'ArrowLeft', icon: 'arrow-back', name: 'left', right: -1, up: 0 },
  { key: 'ArrowDown', icon: 'arrow-down', name: 'down', right: 0, up: -1 },
  { key: 'ArrowRight', icon: 'arrow-forward', name: 'right', right: 1, up: 0 },
]
const FINE_STEP_RATIO = 0.1

/** Pushes the tube on each arrow key, except while a text field has the focus. */
export function useArrowKeys(stepDeg, onPush) {
  useEffect(() => {
    function handleKeyDown(event) {
      const direction = PUSH_DIRECTIONS.find(({ key }) => key === event.key)
      const isBrowserShortcut = event.altKey || event.ctrlKey || event.metaKey
      const isTyping = event.target.matches('textarea, input:not([type=checkbox])')
      if (!direction || isBrowserShortcut || isTyping) return
      event.preventDefault()
      const angleDeg = event.shiftKey ? stepDeg * FINE_STEP_RATIO : stepDeg
      onPush(direction.right * angleDeg, direction.up * angleDeg)
    }

    window.addEventListener('keydown', handleKeyDown)
    return () => window.removeEventListener('keydown', handleKeyDown)
  }, [stepDeg, onPush])
}
