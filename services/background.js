import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native'
import { Platform } from 'react-native'
import { formatBackgroundStatus } from '../utils/formatBackgroundStatus'

const CHANNEL_ID = 'background-solving'
const NOTIFICATION_ID = 'background-solving'
const STOP_ACTION_ID = 'stop'

function isAuthorized({ authorizationStatus }) {
  return authorizationStatus === AuthorizationStatus.AUTHORIZED
}

/**
 * Android's camera foreground service and its notification. Create it once, at the entry point:
 * notifee needs its handlers registered outside React. `t` translates the notification.
 */
export function createBackground(t) {
  const stopListeners = new Set()
  // JavaScript timers run in the background only while this promise is pending.
  let serviceTask = Promise.resolve()
  let finishServiceTask = null

  async function handleNotificationEvent({ type, detail }) {
    if (type === EventType.ACTION_PRESS && detail.pressAction.id === STOP_ACTION_ID) {
      await Promise.all([...stopListeners].map((listener) => listener()))
    }
  }

  function showStatus(status) {
    return notifee.displayNotification({
      id: NOTIFICATION_ID,
      // Android renders the title and body as HTML, and the user may have named the target.
      ...formatBackgroundStatus(t, status, { escapeValue: true }),
      android: {
        channelId: CHANNEL_ID,
        asForegroundService: true,
        foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CAMERA],
        smallIcon: 'notification_icon',
        ongoing: true,
        autoCancel: false,
        onlyAlertOnce: true,
        pressAction: { id: 'default' },
        actions: [
          { title: t('connections.notification.stop'), pressAction: { id: STOP_ACTION_ID } },
        ],
      },
    })
  }

  notifee.registerForegroundService(() => serviceTask)
  notifee.onForegroundEvent(handleNotificationEvent)
  notifee.onBackgroundEvent(handleNotificationEvent)

  return {
    isSupported: () => Platform.OS === 'android',
    hasPermission: async () => isAuthorized(await notifee.getNotificationSettings()),
    requestPermission: async () => isAuthorized(await notifee.requestPermission()),

    /** Android allows this only while the app is visible and holds the camera permission. */
    async start(status) {
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: t('connections.notification.channel'),
        importance: AndroidImportance.LOW,
        vibration: false,
        lights: false,
      })
      serviceTask = new Promise((resolve) => {
        finishServiceTask = resolve
      })
      await showStatus(status)
    },

    /** Never call this after `stop`: it would start the service again. */
    update: showStatus,

    async stop() {
      finishServiceTask()
      await notifee.stopForegroundService()
    },

    /** `listener` is called when the user presses the notification's Stop action. */
    subscribe(listener) {
      stopListeners.add(listener)
      return () => stopListeners.delete(listener)
    },
  }
}
