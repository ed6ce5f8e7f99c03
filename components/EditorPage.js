import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useKeyboard } from '../theme/useKeyboard'
import { useViewport } from '../theme/useViewport'
import Button from './Button'
import ConfirmDialog from './ConfirmDialog'
import DiscardDialog from './DiscardDialog'
import Page from './Page'
import ScrollArea from './ScrollArea'

const CORNER_BUTTON_STYLE = { alignSelf: 'flex-start', marginTop: 12, marginRight: 12 }

/**
 * A form of one or two columns, stacked in portrait, with Save always in view. `deletion`, when
 * given, is `{ title, message, onConfirm }` and adds a Delete button that asks first.
 */
export default function EditorPage({
  title,
  firstColumn,
  secondColumn,
  deletion,
  discardDialogProps,
  onSave,
  onBack,
}) {
  const { t } = useTranslation()
  const { isLandscape } = useViewport()
  const { isCompact } = useKeyboard()
  const [isConfirming, setIsConfirming] = useState(false)

  function confirmDeletion() {
    setIsConfirming(false)
    deletion.onConfirm()
  }

  const columnClasses = isLandscape ? 'flex-1 gap-3' : 'gap-3'
  const saveProps = {
    label: t('general.save'),
    icon: 'checkmark',
    variant: 'primary',
    onPress: onSave,
  }
  const actions = (
    <>
      {deletion && (
        <Button
          label={t('general.delete')}
          icon='trash-outline'
          onPress={() => setIsConfirming(true)}
        />
      )}
      <Button {...saveProps} style={{ flex: 1 }} />
    </>
  )

  return (
    <Page
      title={title}
      onBack={onBack}
      headerActions={isLandscape && <View className='w-1/2 flex-row gap-2 pl-2'>{actions}</View>}
      footer={!isLandscape && actions}
    >
      <View className='flex-1 flex-row'>
        <ScrollArea className={`gap-4 p-3 ${isLandscape ? 'flex-row' : 'flex-col'}`}>
          <View className={columnClasses}>{firstColumn}</View>
          {secondColumn && <View className={columnClasses}>{secondColumn}</View>}
        </ScrollArea>
        {/* A keyboard has hidden the header. */}
        {isLandscape && isCompact && <Button {...saveProps} style={CORNER_BUTTON_STYLE} />}
      </View>
      <DiscardDialog {...discardDialogProps} />
      {isConfirming && (
        <ConfirmDialog
          title={deletion.title}
          message={deletion.message}
          confirmLabel={t('general.delete')}
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Page>
  )
}
