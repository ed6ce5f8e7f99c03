import '../fakes/installAppFakes'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { Asset } from 'expo-asset'
import { File, Paths } from 'expo-file-system'
import { AppRegistry } from 'react-native'
import App from '../../../App'
import { readStarIndexBytes } from '../../../scripts/starIndex/starIndexFile'
import { registerStyles } from './nativeStyles'

export const PORTRAIT = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
}
export const LANDSCAPE = {
  frame: { x: 0, y: 0, width: 844, height: 390 },
  insets: { top: 0, right: 47, bottom: 21, left: 47 },
}
const SETTLE_DURATION_MS = 40

const starIndexFile = new File(Paths.cache, 'starIndex.bin')
starIndexFile.create()
starIndexFile.write(new Uint8Array(readStarIndexBytes()))
jest.spyOn(Asset, 'loadAsync').mockResolvedValue([{ localUri: starIndexFile.uri }])

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent')
require('../../../index')
const [[, getRoot]] = registerComponent.mock.calls
const Root = getRoot()

const measuredViews = new WeakSet()
let windowMetrics

export function findHostViews(isMatch = () => true) {
  return screen.UNSAFE_root.findAll((node) => typeof node.type === 'string' && isMatch(node))
}

/** There is no layout engine here, so each view that asks is given the size of the window. */
function measureViews() {
  const views = findHostViews((view) => view.props.onLayout && !measuredViews.has(view))
  if (views.length === 0) return
  act(() => {
    for (const view of views) {
      measuredViews.add(view)
      view.props.onLayout({ nativeEvent: { layout: windowMetrics.frame }, persist() {} })
    }
  })
  measureViews()
}

export async function advanceApp(durationMs = SETTLE_DURATION_MS) {
  await act(async () => {})
  measureViews()
  await act(() => jest.advanceTimersByTimeAsync(durationMs))
  measureViews()
}

export async function renderInWindow(element, metrics, prepare = () => {}) {
  windowMetrics = metrics
  registerStyles()
  render(element)
  await act(async () => prepare())
  const [safeAreaProvider] = findHostViews((view) => view.props.onInsetsChange)
  fireEvent(safeAreaProvider, 'insetsChange', { nativeEvent: metrics })
  await advanceApp()
}

/**
 * Mounts the root that index.js registered. The runtime outlives it, as it does when Android
 * recreates the Activity, so `prepareRuntime` sets the state before the first screen mounts.
 */
export function renderApp(metrics, prepareRuntime) {
  return renderInWindow(<Root />, metrics, async () =>
    prepareRuntime(await screen.UNSAFE_getByType(App).props.loadRuntime())
  )
}

export async function pressControl(role, name) {
  fireEvent.press(screen.getAllByRole(role, { name })[0])
  await advanceApp()
}
