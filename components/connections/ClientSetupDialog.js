import { Trans, useTranslation } from 'react-i18next'
import { View } from 'react-native'
import AppText from '../AppText'
import Button from '../Button'
import Dialog from '../Dialog'
import Notice from '../Notice'

const STEP_MARKUP = { entry: <AppText variant='heading' color='accent' /> }

/** The steps to connect `program`, with one button that prepares the server that it needs. */
export default function ClientSetupDialog({
  program,
  address,
  servers,
  lx200Epoch,
  onChangeEnabled,
  onChangeEpoch,
  onClose,
}) {
  const { t } = useTranslation()
  const { id, serverName, epoch = lx200Epoch } = program
  const { port, isOn, error } = servers.find(({ name }) => name === serverName)
  const stepsKey = `connections.setup.${id}.steps`
  const stepNumbers = Object.keys(t(stepsKey, { returnObjects: true }))
  const stepValues = { address: address ?? t('connections.setup.unknownAddress'), port }
  const prepareLabel = isOn
    ? t('connections.setup.useEpoch', { epoch: t(`connections.epoch.${epoch}`) })
    : t('connections.setup.turnOn', { server: t(`connections.servers.${serverName}.name`) })

  function prepareServer() {
    onChangeEpoch(epoch)
    onChangeEnabled(serverName, true)
  }

  const prepareButton = (!isOn || epoch !== lx200Epoch) && (
    <Button label={prepareLabel} variant='primary' onPress={prepareServer} style={{ flex: 2 }} />
  )

  return (
    <Dialog
      title={t(`connections.setup.${id}.name`)}
      closeLabel={t('general.close')}
      actions={prepareButton}
      onClose={onClose}
    >
      {error && <Notice severity='error' message={t(`connections.serverErrors.${error}`)} />}
      {stepNumbers.map((stepNumber) => (
        <View key={stepNumber} className='flex-row items-start gap-3'>
          <View className='min-h-6 min-w-6 items-center justify-center rounded-full bg-accentTint'>
            <AppText variant='label' color='accent'>
              {stepNumber}
            </AppText>
          </View>
          <AppText className='flex-1'>
            <Trans
              i18nKey={`${stepsKey}.${stepNumber}`}
              values={stepValues}
              components={STEP_MARKUP}
            />
          </AppText>
        </View>
      ))}
    </Dialog>
  )
}
