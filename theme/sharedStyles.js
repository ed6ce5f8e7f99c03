import { StyleSheet } from 'react-native'

/** Styles that have no Tailwind class. */
export const sharedStyles = StyleSheet.create({
  // The view's children take touches; everywhere else they reach what lies behind it.
  touchThrough: { pointerEvents: 'box-none' },
})
