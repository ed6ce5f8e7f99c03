import { useContext, useEffect, useImperativeHandle, useRef, useState } from 'react'
import { Platform, TextInput, View } from 'react-native'
import { useKeyboard } from '../theme/useKeyboard'
import { useTheme } from '../theme/useTheme'
import AppText from './AppText'
import BrightScreenDialog from './BrightScreenDialog'
import Icon from './Icon'
import { useKeypadField } from './keypad/useKeypadField'
import { FieldScrollingContext } from './useFieldScrolling'

// The numeric pads of both platforms lack a sign, a colon or a space.
const PUNCTUATED_NUMBER_PROPS = {
  keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'visible-password',
  autoCapitalize: 'none',
  autoCorrect: false,
}

const SYSTEM_KEYBOARD_PROPS = {
  text: {},
  number: { keyboardType: 'decimal-pad', returnKeyType: 'done' },
  coordinate: PUNCTUATED_NUMBER_PROPS,
  latitude: PUNCTUATED_NUMBER_PROPS,
  longitude: PUNCTUATED_NUMBER_PROPS,
}

// Suggestions, spelling marks and the edit menu are system UI, which cannot be made red.
const RED_KEYPAD_PROPS = {
  showSoftInputOnFocus: false,
  contextMenuHidden: true,
  disableKeyboardShortcuts: true,
  autoCorrect: false,
  spellCheck: false,
}

function getBorderClass({ error, isFocused }) {
  if (error) return 'border-danger'
  return isFocused ? 'border-accent' : 'border-faint'
}

// A fixed height makes long text scroll inside the input, which then follows its own caret.
function getHeightClass({ multiline, isCompact }) {
  if (!multiline) return 'min-h-12'
  return isCompact ? 'h-24 py-2' : 'h-32 py-3'
}

/**
 * A labelled input with its hint or error. `keypad` is `text`, `number` (unsigned), `coordinate`
 * (signs and separators too), `latitude` or `longitude`. With `isLabelHidden`, the label is only
 * announced. With `shouldSelectOnFocus`, a tap selects the text, so that typing replaces it.
 */
export default function TextField({
  ref,
  label,
  isLabelHidden = false,
  hint,
  error,
  icon,
  unit,
  keypad = 'text',
  shouldSelectOnFocus = keypad === 'number',
  onBlur,
  ...inputProps
}) {
  const { colors } = useTheme()
  const { isCompact } = useKeyboard()
  const keepInView = useContext(FieldScrollingContext)
  const [isFocused, setIsFocused] = useState(false)
  const containerRef = useRef(null)
  const inputRef = useRef(null)
  const keypadField = useKeypadField({ inputRef, isFocused, keypad, inputProps })
  const { multiline, value } = inputProps

  useImperativeHandle(ref, () => ({ focus: () => inputRef.current.focus() }), [])

  // An error changes the field's height, so it is brought into view again.
  useEffect(
    () => (isFocused ? keepInView?.(containerRef.current) : undefined),
    [error, isFocused, keepInView]
  )

  function handleBlur() {
    setIsFocused(false)
    keypadField.closeSystemKeyboard()
    onBlur?.()
  }

  return (
    <View ref={containerRef} collapsable={false} className='gap-1'>
      {!isLabelHidden && <AppText variant='label'>{label}</AppText>}
      <View
        className={`flex-row items-center gap-2 rounded-xl border bg-dialog px-3 ${getBorderClass({ error, isFocused })}`}
      >
        {icon && <Icon name={icon} color='muted' />}
        <TextInput
          ref={inputRef}
          aria-label={label}
          autoComplete='off'
          // In landscape, Android would cover the whole form with an editor of its own.
          disableFullscreenUI
          keyboardAppearance='dark'
          maxFontSizeMultiplier={1.6}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          // If left on while focused, Android would select again at the next layout, mid-word.
          selectTextOnFocus={shouldSelectOnFocus && !isFocused && value !== ''}
          selectionHandleColor={colors.accent}
          // iOS draws the caret in this color too, and makes the highlight translucent by itself.
          selectionColor={Platform.OS === 'ios' ? colors.accent : colors.faint}
          textAlignVertical={multiline ? 'top' : 'center'}
          className={`min-w-0 flex-1 text-[16px] text-foreground ${getHeightClass({ multiline, isCompact })}`}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          {...inputProps}
          {...keypadField.selectionProps}
          {...(keypadField.usesKeypad ? RED_KEYPAD_PROPS : SYSTEM_KEYBOARD_PROPS[keypad])}
        />
        {unit && <AppText color='muted'>{unit}</AppText>}
      </View>

      {/* The icon tells an error from a hint at night, when both are red. */}
      {error && (
        <View role='alert' className='flex-row gap-1'>
          <Icon name='alert-circle' size={18} color='danger' />
          <AppText variant='label' color='danger' className='flex-1'>
            {error}
          </AppText>
        </View>
      )}
      {!error && hint && (
        <AppText variant='detail' color='muted'>
          {hint}
        </AppText>
      )}

      {keypadField.isSystemKeyboardRequested && (
        <BrightScreenDialog
          onContinue={keypadField.openSystemKeyboard}
          onCancel={keypadField.declineSystemKeyboard}
        />
      )}
    </View>
  )
}
