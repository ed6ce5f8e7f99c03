import { createContext, useContext } from 'react'

export const ThemeContext = createContext(null)

/** Returns `{ isNight, colors }`, for props that cannot take a Tailwind class. */
export function useTheme() {
  return useContext(ThemeContext)
}
