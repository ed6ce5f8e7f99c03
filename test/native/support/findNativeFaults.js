import { screen } from '@testing-library/react-native'
import { processColor, StyleSheet } from 'react-native'
import ReactNativeStyleAttributes from 'react-native/Libraries/Components/View/ReactNativeStyleAttributes'
import { isNativeClass } from './nativeStyles'
import { findHostViews } from './renderApp'

const MAX_NIGHT_LEVEL = 25

function listClassNames() {
  return screen.UNSAFE_root.findAll(({ props }) => props.className)
    .flatMap(({ props }) => props.className.split(' '))
    .filter(Boolean)
}

function listStyleEntries() {
  return findHostViews().flatMap(({ props }) =>
    Object.entries(StyleSheet.flatten([props.style, props.contentContainerStyle]))
  )
}

function listBareStrings() {
  return findHostViews(({ type }) => type !== 'Text')
    .flatMap(({ children }) => children)
    .filter((child) => typeof child === 'string')
}

/** Lists what is on screen that a browser would draw and a phone would ignore or refuse. */
export function findBrowserOnlyUsage() {
  return [
    ...listBareStrings(),
    ...listClassNames().filter((className) => !isNativeClass(className)),
    ...findHostViews(({ props }) => props.className).map(({ props }) => props.className),
    ...listStyleEntries().filter(([name]) => !(name in ReactNativeStyleAttributes)),
  ]
}

/** Lists the style colors on screen that have too much green or blue for night mode. */
export function findNonRedColors() {
  return listStyleEntries().filter(([name, value]) => {
    if (!/color$/i.test(name)) return false
    const color = processColor(value)
    return Math.max((color >> 8) & 0xff, color & 0xff) > MAX_NIGHT_LEVEL
  })
}
