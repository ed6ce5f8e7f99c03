import { useTranslation } from 'react-i18next'
import AppText from '../components/AppText'
import Button from '../components/Button'
import CoordinateFields from '../components/CoordinateFields'
import DiscardDialog from '../components/DiscardDialog'
import FormTextField from '../components/FormTextField'
import Page from '../components/Page'
import Panel from '../components/Panel'
import ScrollArea from '../components/ScrollArea'
import { useDiscardGuard } from '../hooks/useDiscardGuard'
import { useLocationForm } from '../hooks/useLocationForm'

export default function LocationFormScreen({ navigation }) {
  const { t } = useTranslation()
  const { control, isDirty, elevationUnit, saveLocation } = useLocationForm()
  const discardGuard = useDiscardGuard(isDirty)

  function handleSaved() {
    discardGuard.allowLeaving()
    navigation.goBack()
  }

  return (
    <Page
      title={t('settings.locationForm.title')}
      onBack={navigation.goBack}
      footer={
        <Button
          label={t('general.save')}
          icon='checkmark'
          variant='primary'
          onPress={() => saveLocation(handleSaved)}
          style={{ flex: 1 }}
        />
      }
    >
      <ScrollArea className='w-full max-w-2xl self-center p-3'>
        <Panel className='gap-4'>
          <AppText color='muted'>{t('settings.locationForm.introduction')}</AppText>
          <CoordinateFields control={control} />
          <FormTextField
            control={control}
            name='elevation'
            label={t('settings.locationForm.elevation')}
            hint={t('settings.locationForm.elevationHint')}
            unit={elevationUnit}
            keypad='coordinate'
          />
        </Panel>
      </ScrollArea>
      <DiscardDialog {...discardGuard.dialogProps} />
    </Page>
  )
}
