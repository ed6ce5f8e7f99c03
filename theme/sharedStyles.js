import { StyleSheet } from 'react-native'

/** Styles that have no Tailwind class. */
export const sharedStyles = StyleSheet.create({
  // The view's children take touches; everywhere else they reach what lies behind it.
  touchThrough: { pointerEvents: 'box-none' },
})

/** Centers a view of the given size on its parent's top left corner. */
export function getCenteredStyle(width, height = width) {
  return { position: 'absolute', left: -width / 2, top: -height / 2, width, height }
}
