import Ionicons from '@expo/vector-icons/Ionicons'
import { useTheme } from '../theme/useTheme'

/** A decorative Ionicons glyph. `color` is a palette role. */
export default function Icon({ name, size = 20, color = 'foreground' }) {
  const { colors } = useTheme()
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />
}
