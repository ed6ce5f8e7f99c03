import { createContext, useContext } from 'react'

export const KeyboardContext = createContext({ isKeyboardOpen: false, isCompact: false })

/**
 * Returns `{ isKeyboardOpen, isCompact }` for the system keyboard and the red keypad alike.
 * `isCompact` means that so little height is left that headers must give way to the field.
 */
export function useKeyboard() {
  return useContext(KeyboardContext)
}
