import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useRef, useState } from 'react'

/**
 * Asks before a screen with unsaved input closes, by any route: button, gesture or Android's back.
 * Render `<DiscardDialog {...dialogProps} />`, and call `allowLeaving()` once the input is saved.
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
    allowLeaving() {
      isLeavingAllowedRef.current = true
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
