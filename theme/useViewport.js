import { createContext, useContext } from 'react'

export const ViewportContext = createContext(null)

/** Returns `{ width, height, isLandscape }` of the app's root view, in points. */
export function useViewport() {
  return useContext(ViewportContext)
}
