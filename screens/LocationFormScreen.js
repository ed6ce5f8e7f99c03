import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import CoordinateFields from '../components/CoordinateFields'
import EditorPage from '../components/EditorPage'
import FormTextField from '../components/FormTextField'
import IconRow from '../components/IconRow'
import Panel from '../components/Panel'
import { useDiscardGuard } from '../hooks/useDiscardGuard'
import { useLocationForm } from '../hooks/useLocationForm'
import { useViewport } from '../theme/useViewport'

export default function LocationFormScreen({ navigation }) {
  const { t } = useTranslation()
  const { isLandscape } = useViewport()
  const { control, isDirty, elevationUnit, applyCoordinatePair, saveLocation } = useLocationForm()
  const discardGuard = useDiscardGuard(isDirty)

  return (
    <EditorPage
      title={t('settings.locationForm.title')}
      onBack={navigation.goBack}
      discardDialogProps={discardGuard.dialogProps}
      onSave={() => saveLocation(() => discardGuard.closeScreenOnce(navigation.goBack))}
      firstColumn={
        <Panel className='gap-4'>
          <IconRow
            icon='location-outline'
            title={t('settings.locationForm.heading')}
            detail={t('settings.locationForm.introduction')}
          />
          <View className={`gap-3 ${isLandscape ? 'flex-row' : 'flex-col'}`}>
            <View className={`gap-3 ${isLandscape ? 'flex-1' : 'w-full'}`}>
              <CoordinateFields control={control} onPaste={applyCoordinatePair} />
            </View>
            <View className={isLandscape ? 'w-1/4' : 'w-full'}>
              <FormTextField
                control={control}
                name='elevation'
                label={t('settings.locationForm.elevation')}
                hint={t('settings.locationForm.elevationHint')}
                unit={elevationUnit}
                keypad='coordinate'
              />
            </View>
          </View>
        </Panel>
      }
    />
  )
}
