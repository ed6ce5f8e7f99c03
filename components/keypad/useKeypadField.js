import {
  createContext,
  useContext,
  useEffect,
  useId,
  useLayoutEffect,
  useRef,
  useState,
} from 'react'
import { useTheme } from '../../theme/useTheme'
import { applyTextEdit, isSentenceStart } from '../../utils/textEditing'

/** Holds `attachKeypad(field)`, which opens the keypad and returns the function that closes it. */
export const KeypadContext = createContext(null)

/**
 * Connects a TextInput to the red keypad while it is focused at night. The input stays a real one,
 * so taps place its caret and a hardware keyboard types into it.
 */
export function useKeypadField({ inputRef, isFocused, keypad, inputProps }) {
  const id = useId()
  const { isNight } = useTheme()
  const attachKeypad = useContext(KeypadContext)
  const [systemKeyboard, setSystemKeyboard] = useState('off')
  const [pendingSelection, setPendingSelection] = useState(undefined)
  const selectionRef = useRef(null)
  const propsRef = useRef(inputProps)
  const usesKeypad = isNight && systemKeyboard !== 'on'
  const isMultiline = Boolean(inputProps.multiline)

  useLayoutEffect(() => {
    propsRef.current = inputProps
  })

  useEffect(() => {
    if (systemKeyboard === 'on') inputRef.current.focus()
  }, [inputRef, systemKeyboard])

  useEffect(() => {
    if (!isFocused || !usesKeypad) return undefined

    function applyEdit(edit) {
      const { value, maxLength, onChangeText } = propsRef.current
      const selection = selectionRef.current
      const { text, caretIndex } = applyTextEdit({ text: value, selection, maxLength }, edit)
      selectionRef.current = { start: caretIndex, end: caretIndex }
      propsRef.current = { ...propsRef.current, value: text }
      setPendingSelection(selectionRef.current)
      if (text !== value) onChangeText(text)
    }

    function shouldCapitalize() {
      const { value, autoCapitalize } = propsRef.current
      const textBeforeCaret = value.slice(0, selectionRef.current?.start)
      return autoCapitalize !== 'none' && isSentenceStart(textBeforeCaret)
    }

    return attachKeypad({
      id,
      keypad,
      isMultiline,
      applyEdit,
      shouldCapitalize,
      requestSystemKeyboard: () => setSystemKeyboard('requested'),
    })
  }, [attachKeypad, id, isFocused, isMultiline, keypad, usesKeypad])

  return {
    usesKeypad,
    isSystemKeyboardRequested: systemKeyboard === 'requested',
    openSystemKeyboard: () => setSystemKeyboard('on'),
    declineSystemKeyboard() {
      setSystemKeyboard('off')
      inputRef.current.focus()
    },
    closeSystemKeyboard: () => setSystemKeyboard((state) => (state === 'on' ? 'off' : state)),
    // The selection is controlled only until the input has taken it.
    selectionProps: {
      selection: pendingSelection,
      onChange: () => setPendingSelection(undefined),
      onSelectionChange({ nativeEvent }) {
        selectionRef.current = nativeEvent.selection
        setPendingSelection(undefined)
      },
    },
  }
}
