import { useFocusEffect } from '@react-navigation/native'
import { useRuntime } from './useRuntime'

/** Keeps the camera and the solver running while the screen is focused. */
export function useSolveLoop() {
  useFocusEffect(useRuntime().solveLoop.acquire)
}
