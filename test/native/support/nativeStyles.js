import { Platform } from 'react-native'
import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn'
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test'
import { runTool } from '../../build/expoTools'

const COMPILER_OPTIONS = { inlineRem: 16 }

process.env.NATIVEWIND_OS = Platform.OS
const css = runTool('tailwindcss', ['--no-autoprefixer', '--input', 'theme/global.css'])
const { rules } = cssToReactNativeRuntime(css, COMPILER_OPTIONS)

/** Gives NativeWind the app's classes, as Metro would. */
export function registerStyles() {
  setupAllComponents()
  registerCSS(css, COMPILER_OPTIONS)
}

/** False for a class that is misspelt, has two meanings, or sets what only a browser has. */
export function isNativeClass(className) {
  const rule = rules[className]
  const isAmbiguous = css.split(`.${className} {`).length > 2
  return rule !== undefined && !rule.warnings && !isAmbiguous
}
