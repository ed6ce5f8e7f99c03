import { createContext, useContext } from 'react'
import { Text } from 'react-native'
import { BRAND_FONT_FAMILY } from '../theme/sizes'
import { useTheme } from '../theme/useTheme'

const VARIANT_CLASSES = {
  brand: 'text-4xl',
  readout: 'text-[40px] font-bold leading-[46px]',
  title: 'text-xl font-bold',
  heading: 'text-base font-bold',
  body: 'text-base',
  label: 'text-sm font-bold',
  detail: 'text-sm',
  caption: 'text-xs',
}

const TABULAR_FIGURES = { fontVariant: ['tabular-nums'] }
const BRAND_FONT = { fontFamily: BRAND_FONT_FAMILY }

/** Holds how far the system's font size may enlarge the text below it. */
export const MaxFontScaleContext = createContext(1.6)

/** All text. `variant` sets size and weight; `color` is a palette role. */
export default function AppText({
  variant = 'body',
  color = 'foreground',
  className = '',
  style,
  ...textProps
}) {
  const { colors } = useTheme()
  const maxFontScale = useContext(MaxFontScaleContext)

  return (
    <Text
      className={`${VARIANT_CLASSES[variant]} ${className}`}
      style={[{ color: colors[color] }, variant === 'brand' ? BRAND_FONT : TABULAR_FIGURES, style]}
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
    />
  )
}
