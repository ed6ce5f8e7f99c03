import { AppState } from 'react-native'
import { lifecycle } from '../../services/lifecycle'

jest.mock('react-native', () => ({ AppState: { addEventListener: jest.fn() } }))

/** Returns what a subscriber is told while an active app passes through `states`. */
function listNotifications(states) {
  const notifications = []
  AppState.currentState = 'active'
  lifecycle.subscribe((isForeground) => notifications.push(isForeground))
  const [, handleChange] = AppState.addEventListener.mock.lastCall
  for (const state of states) {
    AppState.currentState = state
    handleChange(state)
  }
  return notifications
}

test("opening iOS's Control Center is not a return to the foreground", () => {
  expect(listNotifications(['inactive', 'active'])).toEqual([])
})

test('leaving and returning are each reported once', () => {
  expect(listNotifications(['inactive', 'background', 'active'])).toEqual([false, true])
})
