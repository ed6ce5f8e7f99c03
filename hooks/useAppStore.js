import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import { useRuntime } from './useRuntime'

/** Subscribes to part of `stores[storeName]`. The selection is compared shallowly. */
export function useAppStore(storeName, selector) {
  return useStore(useRuntime().stores[storeName], useShallow(selector))
}
