import { createContext, useContext } from 'react'

export const RuntimeContext = createContext(null)

/** Returns the object built by `createRuntime`: services, stores and long-running parts. */
export function useRuntime() {
  return useContext(RuntimeContext)
}
