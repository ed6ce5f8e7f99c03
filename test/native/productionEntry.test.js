import './fakes/installAppFakes'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { DeviceEventEmitter, NativeModules, Platform, StyleSheet } from 'react-native'
import App from '../../App'
import { dayPalette } from '../../theme/palettes'
import { phone } from './fakes/phone'
import { findBrowserOnlyUsage, findNonRedColors } from './support/findNativeFaults'
import {
  advanceApp,
  findHostViews,
  LANDSCAPE,
  PORTRAIT,
  pressControl,
  renderApp,
  renderInWindow,
} from './support/renderApp'
import { renderCapella } from './support/cameraFixture'

const TELESCOPE = {
  name: 'Dobsonian',
  type: 'dobsonian',
  mount: 'altaz',
  focalLengthMm: 1200,
  eyepieceFovArcmin: 60,
}

const openTab = (name) => pressControl('tab', name)
const pressButton = (name) => pressControl('button', name)

function startApp({ metrics = PORTRAIT, nightMode = 'on', hasCompletedFirstRun = true } = {}) {
  return renderApp(metrics, async ({ stores, guide, premium }) => {
    const { telescopes, addTelescope, deleteTelescope } = stores.telescopes.getState()
    for (const { id } of telescopes) deleteTelescope(id)
    addTelescope(TELESCOPE)
    guide.stopGuiding()
    await stores.settings.getState().updateFields({ nightMode, hasCompletedFirstRun })
    await premium.restore()
  })
}

async function openTelescopeForm() {
  await openTab('Setup')
  await pressButton('Add telescope')
}

function emitNativeEvent(name, payload) {
  act(() => DeviceEventEmitter.emit(name, payload))
  return advanceApp()
}

/** Adds up one side's padding from `view` to the root. */
function getTotalPadding(view, styleName) {
  const style = typeof view.type === 'string' ? StyleSheet.flatten(view.props.style) : null
  return (style?.[styleName] ?? 0) + (view.parent ? getTotalPadding(view.parent, styleName) : 0)
}

function expectScreen(text) {
  expect(screen.getAllByText(text)).not.toEqual([])
  expect(findBrowserOnlyUsage()).toEqual([])
  expect(findNonRedColors()).toEqual([])
}

const { notificationAsync } = jest.requireMock('expo-haptics')
const consoleSpies = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')]

beforeEach(() => jest.clearAllMocks())
afterEach(() => expect(consoleSpies.flatMap(({ mock }) => mock.calls)).toEqual([]))

test('First run renders', async () => {
  await startApp({ hasCompletedFirstRun: false })
  expectScreen('Camera')
})

test('the screen for unreadable storage renders', async () => {
  const loadRuntime = () => Promise.reject({ name: 'StorageReadError' })
  await renderInWindow(<App loadRuntime={loadRuntime} />, PORTRAIT)
  expectScreen('Try again')
})

test('Telescopes and its form render', async () => {
  await startApp()
  await openTab('Setup')
  expectScreen(TELESCOPE.name)
  await pressButton('Add telescope')
  expectScreen('Focal length')
  await pressButton('Work out the field')
  expectScreen('Apparent field')
})

test.each([
  ['portrait', PORTRAIT],
  ['landscape', LANDSCAPE],
])('Align, Catalog, Target detail and Guide lead to Centered in %s', async (_name, metrics) => {
  phone.sensorImage = await renderCapella()
  await startApp({ metrics })
  await openTab('Setup')
  await pressButton(/^Align/)
  await advanceApp(3000)
  expectScreen('Capella')
  await pressButton('Exposure')
  expectScreen('Focus on stars')
  await pressButton('Close')
  await pressButton('Aligned')
  await advanceApp(3000)
  expectScreen('Favorites')
  fireEvent.changeText(screen.getByLabelText('Search'), 'Capella')
  await advanceApp()
  await pressButton(/Capella/)
  expectScreen('Transits')
  await pressButton('Guide')
  await advanceApp(3000)
  expectScreen('Centered')
  expect(notificationAsync).toHaveBeenCalledTimes(1)
})

test('the form for an own target renders', async () => {
  await startApp()
  await openTab('Catalog')
  await openTab('My targets')
  await pressButton(/^Add/)
  expectScreen('Save')
})

test('Best Tonight renders', async () => {
  await startApp()
  await openTab('Tonight')
  expectScreen(/^Alt /)
})

test('Log and its form render', async () => {
  await startApp()
  await openTab('Log')
  expectScreen('No observations yet')
  await pressButton('Add observation')
  expectScreen('Notes')
})

test('Connections renders', async () => {
  await startApp()
  await openTab('Setup')
  await openTab('Connections')
  expectScreen(/192\.168\.1\.20/)
})

test('Settings and the location form render', async () => {
  await startApp()
  await openTab('Setup')
  await openTab('Settings')
  expectScreen('Premium is active')
  await pressControl('radio', 'Type it in')
  expectScreen('Latitude')
})

test('the Paywall renders', async () => {
  phone.isSubscribed = false
  await startApp()
  await openTab('Tonight')
  await pressButton(/Premium/)
  expectScreen(/\$14\.99/)
})

test('the day palette replaces the red one without a restart', async () => {
  await startApp()
  await openTab('Setup')
  await openTab('Settings')
  await pressControl('radio', 'Off')
  expect(findNonRedColors()).toContainEqual(['backgroundColor', dayPalette.primary])
})

test('a form stays clear of the status bar and the home bar', async () => {
  await startApp()
  await openTelescopeForm()
  const { top, bottom } = PORTRAIT.insets
  expect(getTotalPadding(screen.getByLabelText('Back'), 'paddingTop')).toBeGreaterThanOrEqual(top)
  expect(getTotalPadding(screen.getByLabelText('Save'), 'paddingBottom')).toBeGreaterThanOrEqual(
    bottom
  )
})

test('the system keyboard lifts a form instead of covering it', async () => {
  await startApp({ nightMode: 'off' })
  await openTelescopeForm()
  const height = 300
  await emitNativeEvent(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', {
    endCoordinates: { screenY: PORTRAIT.frame.height - height, height },
  })
  expect(getTotalPadding(screen.getByLabelText('Save'), 'paddingBottom')).toBeGreaterThanOrEqual(
    height
  )
})

test('at night a field opens the red keypad instead of the system keyboard', async () => {
  await startApp()
  await openTelescopeForm()
  fireEvent(screen.getByLabelText('Name'), 'focus')
  await advanceApp()
  expect(screen.getByLabelText('Name')).toHaveProp('showSoftInputOnFocus', false)
  expect(findHostViews(({ props }) => props.role === 'toolbar')).toHaveLength(1)
  expect(findBrowserOnlyUsage()).toEqual([])
})

if (Platform.OS === 'android') {
  const pressBackButton = () => emitNativeEvent('hardwareBackPress')

  test('the back button closes a dialog and keeps the screen', async () => {
    await startApp()
    await openTelescopeForm()
    await pressButton('Work out the field')
    await pressBackButton()
    expect(screen.queryByText('Apparent field')).toBeNull()
    expect(screen.getByText('Focal length')).toBeOnTheScreen()
  })

  test('the back button closes a dialog before the panel behind it', async () => {
    await startApp()
    await openTab('Setup')
    await pressButton(/^Align/)
    await pressButton('Exposure')
    await pressButton('Mounting the phone')
    await pressBackButton()
    expect(screen.queryByText(/Any firm holder/)).toBeNull()
    expect(screen.getByText('Focus on stars')).toBeOnTheScreen()
  })

  test('the back button asks before it discards typed text', async () => {
    await startApp()
    await openTelescopeForm()
    fireEvent.changeText(screen.getByLabelText('Name'), 'Refractor')
    await advanceApp()
    await pressBackButton()
    expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen()
  })

  test('background solving starts a camera foreground service', async () => {
    await startApp()
    await openTab('Setup')
    await openTab('Connections')
    await pressControl('switch', 'Keep solving in background')
    const [[{ android }]] = NativeModules.NotifeeApiModule.displayNotification.mock.calls
    await pressControl('switch', 'Keep solving in background')
    // 64 is Android's FOREGROUND_SERVICE_TYPE_CAMERA.
    expect(android).toMatchObject({ asForegroundService: true, foregroundServiceTypes: [64] })
  })
}
