import { experimental_LayoutConformance as LayoutConformance, Platform } from 'react-native'

/**
 * Lays `children` out by the flexbox standard, which Tailwind's classes assume. By default React
 * Native stretches a content-sized view over all free space when one of its children can grow.
 */
export default function StrictLayout({ children }) {
  if (Platform.OS === 'web') return children
  return <LayoutConformance mode='strict'>{children}</LayoutConformance>
}
