import { View } from 'react-native'
import AppText from '../AppText'
import Panel from '../Panel'

/** A titled group of settings. */
export default function SettingsSection({ title, children }) {
  return (
    <View className='gap-2'>
      <AppText
        role='heading'
        variant='label'
        color='muted'
        className='px-4 uppercase tracking-wide'
      >
        {title}
      </AppText>
      <Panel className='gap-5'>{children}</Panel>
    </View>
  )
}
