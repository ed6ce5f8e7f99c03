import { useCallback, useEffect, useMemo, useState } from 'react'
import { Keyboard, KeyboardAvoidingView, Platform, View } from 'react-native'
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context'
import { KeyboardContext } from '../theme/useKeyboard'
import { useTheme } from '../theme/useTheme'
import Keypad from './keypad/Keypad'
import { KeypadContext } from './keypad/useKeypadField'

// A header, a field with its label and error, and pinned actions.
const MIN_FULL_LAYOUT_HEIGHT = 260
const [SHOW_EVENT, HIDE_EVENT] =
  Platform.OS === 'ios'
    ? ['keyboardWillShow', 'keyboardWillHide']
    : ['keyboardDidShow', 'keyboardDidHide']

function useIsSystemKeyboardOpen() {
  const [isOpen, setIsOpen] = useState(false)

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(SHOW_EVENT, () => setIsOpen(true)),
      Keyboard.addListener(HIDE_EVENT, () => setIsOpen(false)),
    ]
    return () => subscriptions.forEach((subscription) => subscription.remove())
  }, [])

  return isOpen
}

/**
 * Fits the whole app, dialogs included, above the system keyboard or the red keypad. ScrollArea
 * then keeps the focused field in view, so a form needs no keyboard handling of its own.
 */
export default function KeyboardProvider({ children }) {
  const insets = useSafeAreaInsets()
  const { isNight } = useTheme()
  const [keypadField, setKeypadField] = useState(null)
  const [isShort, setIsShort] = useState(false)
  const isKeyboardOpen = useIsSystemKeyboardOpen() || keypadField !== null

  const keyboard = useMemo(
    () => ({ isKeyboardOpen, isCompact: isKeyboardOpen && isShort }),
    [isKeyboardOpen, isShort]
  )
  const contentInsets = useMemo(
    () => (isKeyboardOpen ? { ...insets, bottom: 0 } : insets),
    [insets, isKeyboardOpen]
  )
  const attachKeypad = useCallback((field) => {
    setKeypadField(field)
    return () => setKeypadField((current) => (current === field ? null : current))
  }, [])

  // A system keyboard that is open at sunset would otherwise stay, beneath the red keypad.
  useEffect(() => {
    if (isNight) Keyboard.dismiss()
  }, [isNight])

  function handleLayout({ nativeEvent }) {
    setIsShort(nativeEvent.layout.height < MIN_FULL_LAYOUT_HEIGHT)
  }

  // An edge-to-edge Android window is not resized for the keyboard, so both platforms pad.
  return (
    <KeyboardAvoidingView behavior='padding' style={{ flex: 1 }}>
      <View className='flex-1 overflow-hidden' onLayout={handleLayout}>
        <KeyboardContext value={keyboard}>
          <KeypadContext value={attachKeypad}>
            <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
          </KeypadContext>
        </KeyboardContext>
      </View>
      {keypadField && <Keypad key={keypadField.id} field={keypadField} />}
    </KeyboardAvoidingView>
  )
}
