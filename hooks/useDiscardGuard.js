import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useRef, useState } from 'react'

/**
 * Asks before a screen with unsaved input closes, by any route: button, gesture or Android's back.
 * Render `<DiscardDialog {...dialogProps} />`, and save and close inside `leaveOnce(callback)`.
 */
export function useDiscardGuard(hasUnsavedInput) {
  const navigation = useNavigation()
  const [blockedAction, setBlockedAction] = useState(null)
  const isLeavingAllowedRef = useRef(false)

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isLeavingAllowedRef.current) navigation.dispatch(data.action)
    else setBlockedAction(data.action)
  })

  return {
    leaveOnce(callback) {
      // A double tap can submit twice before the screen closes.
      if (isLeavingAllowedRef.current) return
      isLeavingAllowedRef.current = true
      callback()
    },
    dialogProps: {
      isOpen: blockedAction !== null,
      onKeepEditing: () => setBlockedAction(null),
      onDiscard() {
        setBlockedAction(null)
        navigation.dispatch(blockedAction)
      },
    },
  }
}
