import { useState } from 'react'
import { View } from 'react-native'
import { ViewportContext } from '../theme/useViewport'

/** Measures the space that the app really has and supplies it to `useViewport`. */
export default function ViewportProvider({ children }) {
  const [viewport, setViewport] = useState(null)

  function handleLayout({ nativeEvent }) {
    const { width, height } = nativeEvent.layout
    setViewport({ width, height, isLandscape: width > height })
  }

  return (
    <View className='flex-1 overflow-hidden' onLayout={handleLayout} testID='viewport'>
      {viewport && <ViewportContext value={viewport}>{children}</ViewportContext>}
    </View>
  )
}
