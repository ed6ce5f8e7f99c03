import { vars } from 'nativewind'
import { View } from 'react-native'
import { dayPalette, nightPalette } from '../theme/palettes'
import { ThemeContext } from '../theme/useTheme'

function createTheme(isNight, colors) {
  const entries = Object.entries(colors).map(([role, color]) => [`--color-${role}`, color])
  return { isNight, colors, cssVariables: vars(Object.fromEntries(entries)) }
}

const DAY_THEME = createTheme(false, dayPalette)
const NIGHT_THEME = createTheme(true, nightPalette)

/** Supplies the day or night palette to Tailwind classes and to `useTheme`. */
export default function ThemeProvider({ isNight, children }) {
  const theme = isNight ? NIGHT_THEME : DAY_THEME

  return (
    <ThemeContext value={theme}>
      <View className='flex-1 bg-frame' style={theme.cssVariables}>
        {children}
      </View>
    </ThemeContext>
  )
}
