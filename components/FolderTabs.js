import { View } from 'react-native'
import AppText from './AppText'
import Touchable from './Touchable'

/** A strip of `tabs` of `{ value, label }`. The selected one merges into the page below. */
export default function FolderTabs({ tabs, value, onChange }) {
  return (
    <View role='tablist' className='flex-row gap-1 bg-frame px-3 pt-2'>
      <View className='absolute inset-x-0 bottom-0 h-px bg-hairline' />
      {tabs.map((tab) => {
        const isSelected = tab.value === value
        const fillClasses = isSelected
          ? 'border-hairline bg-page'
          : 'border-transparent bg-transparent'
        return (
          <Touchable
            key={tab.value}
            role='tab'
            aria-label={tab.label}
            aria-selected={isSelected}
            onPress={() => onChange(tab.value)}
            style={{ flexGrow: 1, maxWidth: 180 }}
            className={`items-center justify-center rounded-t-xl border border-b-0 px-2 ${fillClasses}`}
          >
            <AppText
              variant='caption'
              color={isSelected ? 'foreground' : 'muted'}
              maxFontSizeMultiplier={1.15}
              className='font-bold uppercase tracking-wide'
            >
              {tab.label}
            </AppText>
          </Touchable>
        )
      })}
    </View>
  )
}
