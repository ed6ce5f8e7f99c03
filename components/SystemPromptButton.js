import { useState } from 'react'
import { useTheme } from '../theme/useTheme'
import BrightScreenDialog from './BrightScreenDialog'
import Button from './Button'

/** A Button that opens system UI, which cannot be tinted. At night it warns before `onPress`. */
export default function SystemPromptButton({ onPress, ...buttonProps }) {
  const { isNight } = useTheme()
  const [isWarningOpen, setIsWarningOpen] = useState(false)

  function handleContinue() {
    setIsWarningOpen(false)
    onPress()
  }

  return (
    <>
      <Button {...buttonProps} onPress={isNight ? () => setIsWarningOpen(true) : handleContinue} />
      {isWarningOpen && (
        <BrightScreenDialog onContinue={handleContinue} onCancel={() => setIsWarningOpen(false)} />
      )}
    </>
  )
}
