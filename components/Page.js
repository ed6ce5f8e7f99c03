import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useKeyboard } from '../theme/useKeyboard'
import AppText from './AppText'
import Button from './Button'

/**
 * The root of a screen: keeps content inside the safe area, below an optional header and above an
 * optional pinned `footer`.
 */
export default function Page({ title, onBack, headerActions, footer, children }) {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const { isCompact } = useKeyboard()

  return (
    <View
      className='flex-1 bg-page'
      style={{
        paddingTop: insets.top,
        paddingRight: insets.right,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
      }}
    >
      {/* Header */}
      {title && !isCompact && (
        <View className='min-h-16 flex-row items-center gap-2 px-3 pb-1 pt-3'>
          {onBack && (
            <Button label={t('general.back')} icon='chevron-back' isIconOnly onPress={onBack} />
          )}
          <AppText role='heading' variant='title' numberOfLines={2} className='flex-1 px-1'>
            {title}
          </AppText>
          {headerActions}
        </View>
      )}

      {children}

      {/* Pinned actions */}
      {footer && <View className='flex-row gap-2 border-t border-hairline p-3'>{footer}</View>}
    </View>
  )
}
