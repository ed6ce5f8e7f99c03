import { useFocusEffect } from '@react-navigation/native'
import { useAppStore } from './useAppStore'
import { useRuntime } from './useRuntime'

/** Returns the interfaces on which clients can reach the phone, or null until they are listed. */
export function useLocalInterfaces() {
  useFocusEffect(useRuntime().servers.acquireInterfaces)
  return useAppStore('connections', (connections) => connections.localInterfaces)
}
