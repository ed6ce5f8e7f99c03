import * as Haptics from 'expo-haptics'

export const haptics = {
  // On Android this drives the vibrator directly, so it needs no visible Activity.
  // A phone that cannot vibrate rejects, and still shows the arrival on screen.
  signalArrival() {
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(() => {})
  },
}
