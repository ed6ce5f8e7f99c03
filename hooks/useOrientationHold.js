import { useFocusEffect } from '@react-navigation/native'
import { useRuntime } from './useRuntime'

/** Keeps the current orientation while the screen is focused, so a tilting tube cannot flip it. */
export function useOrientationHold() {
  useFocusEffect(useRuntime().orientation.holdOrientation)
}
