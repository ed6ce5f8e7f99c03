import { CameraView } from 'expo-camera'
import { Platform, View } from 'react-native'
import { useStore } from 'zustand'

// iOS crops each photo to the view's shape, turned with the screen. Only a square never changes.
const VIEW_SIZE = { width: 48, height: 48 }
// Android takes the nearest smaller size. On iOS the sized presets are for video, and too dark.
const PICTURE_SIZE = Platform.OS === 'ios' ? 'Photo' : '1920x1440'

/**
 * Mounts expo-camera's view on request, on whichever screen is open. The view must be on screen
 * to take photos and cannot be made red, so it stays under an opaque cover; FramePreview shows
 * what it captures.
 */
export default function AutoCameraHost({ controller }) {
  const { viewKey, viewProps } = useStore(controller.store)

  if (!viewProps) return null
  return (
    <View aria-hidden className='absolute left-1/2 top-1/2 overflow-hidden'>
      <CameraView
        key={viewKey}
        {...viewProps}
        facing='back'
        ratio='4:3'
        pictureSize={PICTURE_SIZE}
        // By default each photo flashes the whole Android screen white.
        animateShutter={false}
        mute
        style={VIEW_SIZE}
      />
      <View testID='camera-view-cover' className='absolute -inset-px bg-frame' />
    </View>
  )
}
