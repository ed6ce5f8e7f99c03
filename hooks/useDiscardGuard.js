import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useRef, useState } from 'react'

/**
 * Asks before a screen with unsaved input closes, by any route: button, gesture or Android's back.
 * Render `<DiscardDialog {...dialogProps} />`, and save and close inside `closeScreenOnce(callback)`.
 */
export function useDiscardGuard(hasUnsavedInput) {
  const navigation = useNavigation()
  const [blockedAction, setBlockedAction] = useState(null)
  const isClosingRef = useRef(false)

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isClosingRef.current) navigation.dispatch(data.action)
    else setBlockedAction(data.action)
  })

  return {
    closeScreenOnce(callback) {
      // A double tap can submit twice before the screen closes.
      if (isClosingRef.current) return
      isClosingRef.current = true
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
