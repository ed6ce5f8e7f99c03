import { Portal } from '@rn-primitives/portal'
import { useEffect, useId } from 'react'
import { Keyboard, Pressable, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useKeyboard } from '../theme/useKeyboard'
import AppText from './AppText'
import Button from './Button'
import ScrollArea from './ScrollArea'
import { useAndroidBackButton } from './useAndroidBackButton'

const SCREEN_MARGIN = 16
const COMPACT_SCREEN_MARGIN = 4

/**
 * A modal dialog, shown for as long as it is mounted. It is drawn inside the app's own window
 * because a native Modal on Android brings the system bars back in night mode.
 * `children` render outside the navigator, so they cannot use navigation hooks.
 * `closeLabel` adds a button that calls `onClose`, before any other `actions`.
 */
export default function Dialog({ title, closeLabel, onClose, actions, isWide = false, children }) {
  const portalName = useId()
  const insets = useSafeAreaInsets()
  const { isCompact } = useKeyboard()
  const margin = isCompact ? COMPACT_SCREEN_MARGIN : SCREEN_MARGIN

  useAndroidBackButton(onClose)
  useEffect(() => Keyboard.dismiss(), [])

  return (
    <Portal name={portalName}>
      <View
        className='absolute inset-0 items-center justify-center bg-backdrop px-4'
        style={{
          paddingTop: insets.top + margin,
          paddingBottom: insets.bottom + margin,
        }}
      >
        <Pressable aria-hidden focusable={false} className='absolute inset-0' onPress={onClose} />
        <View
          role='dialog'
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          className={`w-full shrink rounded-[20px] border border-hairline bg-dialog ${isWide ? 'max-w-2xl' : 'max-w-md'} ${isCompact ? 'gap-1 py-2' : 'gap-3 py-5'}`}
        >
          {!isCompact && (
            <AppText role='heading' variant='title' className='px-5'>
              {title}
            </AppText>
          )}
          <ScrollArea className='gap-3 px-5'>{children}</ScrollArea>
          {(closeLabel || actions) && (
            <View className='flex-row gap-2 px-5 pt-1'>
              {closeLabel && <Button label={closeLabel} onPress={onClose} style={{ flex: 1 }} />}
              {actions}
            </View>
          )}
        </View>
      </View>
    </Portal>
  )
}
