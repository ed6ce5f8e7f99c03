import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { MIN_TOUCH_SIZE } from '../../theme/sizes'
import { useViewport } from '../../theme/useViewport'
import { clampToRange } from '../../utils/numbers'
import { useAndroidBackButton } from '../useAndroidBackButton'
import KeypadKey from './KeypadKey'
import { getKeypadRows } from './keypadLayouts'

const MAX_ROW_HEIGHT = 60
const MAX_HEIGHT_FRACTION = 0.36
const INSERTED_TEXT = { space: ' ', newline: '\n' }

/** The red keyboard of night mode. `field` is the focused TextField, from `useKeypadField`. */
export default function Keypad({ field }) {
  const { t } = useTranslation()
  const viewport = useViewport()
  const insets = useSafeAreaInsets()
  const [page, setPage] = useState(field.keypad === 'text' ? 'letters' : field.keypad)
  const [isShifted, setIsShifted] = useState(field.shouldCapitalize)
  useAndroidBackButton(Keyboard.dismiss)

  const width = viewport.width - insets.left - insets.right
  const rows = getKeypadRows(page, { width, isMultiline: field.isMultiline })
  const fittedRowHeight = Math.floor((viewport.height * MAX_HEIGHT_FRACTION) / rows.length)
  const rowHeight = clampToRange(fittedRowHeight, MIN_TOUCH_SIZE, MAX_ROW_HEIGHT)

  function applyEdit(edit) {
    field.applyEdit(edit)
    setIsShifted(field.shouldCapitalize())
  }

  function handleKeyPress(name) {
    if (name === 'hide') Keyboard.dismiss()
    else if (name === 'system') field.requestSystemKeyboard()
    else if (name === 'shift') setIsShifted(!isShifted)
    else if (['letters', 'symbols'].includes(name)) setPage(name)
    else if (['erase', 'left', 'right'].includes(name)) applyEdit({ type: name })
    else applyEdit({ type: 'insert', text: INSERTED_TEXT[name] ?? name })
  }

  function renderKey({ name, columnSpan }) {
    const shiftedName = isShifted && name.length === 1 ? name.toUpperCase() : name
    return (
      <KeypadKey
        key={name}
        name={shiftedName}
        columnSpan={columnSpan}
        isHighlighted={name === 'hide' || (name === 'shift' && isShifted)}
        onPress={() => handleKeyPress(shiftedName)}
        onLongPress={name === 'erase' ? () => applyEdit({ type: 'eraseWord' }) : undefined}
      />
    )
  }

  return (
    <View
      role='toolbar'
      aria-label={t('input.keypad')}
      className='border-t border-hairline bg-frame'
      style={{ paddingRight: insets.right, paddingBottom: insets.bottom, paddingLeft: insets.left }}
    >
      <View className='w-full max-w-4xl self-center p-1'>
        {rows.map((keys, rowIndex) => (
          <View key={rowIndex} className='flex-row' style={{ height: rowHeight }}>
            {keys.map(renderKey)}
          </View>
        ))}
      </View>
    </View>
  )
}
