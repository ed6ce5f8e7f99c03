import { View } from 'react-native'
import AppText from './AppText'
import Icon from './Icon'

const TONES = {
  accent: { color: 'accent', fillClass: 'bg-accentTint' },
  neutral: { color: 'foreground', fillClass: 'bg-highlight' },
  warning: { color: 'warning', fillClass: 'bg-warningTint' },
}

/** A round icon beside a bold title and a detail line. `children` follow the detail line. */
export default function IconRow({ icon, title, detail, tone = 'accent', children }) {
  const { color, fillClass } = TONES[tone]

  return (
    <View className='flex-row gap-3'>
      <View className={`h-11 w-11 items-center justify-center rounded-full ${fillClass}`}>
        <Icon name={icon} size={22} color={color} />
      </View>
      <View className='flex-1 justify-center'>
        <AppText variant='heading'>{title}</AppText>
        <AppText variant='detail' color='muted'>
          {detail}
        </AppText>
        {children}
      </View>
    </View>
  )
}
