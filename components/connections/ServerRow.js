import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { z } from 'zod'
import { createNumberField } from '../../utils/formFields'
import FormTextField from '../FormTextField'
import Notice from '../Notice'
import ToggleRow from '../ToggleRow'

// Android lets no app listen below 1024.
const PORT_RULES = { min: 1024, max: 65535, isInteger: true }
const PORT_FIELD_WIDTH = 80
const MAX_PORT_FIELD_SCALE = 1.4

/** One server's switch and port. A typed port is saved on leaving the field or turning it on. */
export default function ServerRow({ server, onChangeEnabled, onChangePort, children }) {
  const { t } = useTranslation()
  const { fontScale } = useWindowDimensions()
  const { name, port, isOn, error } = server
  const form = useForm({
    values: { port: String(port) },
    resolver: zodResolver(z.object({ port: createNumberField(t, PORT_RULES) })),
    shouldFocusError: false,
  })
  const errorMessage =
    form.formState.errors.port?.message ?? (error && t(`connections.serverErrors.${error}`))

  const savePort = form.handleSubmit((fields) => onChangePort(name, fields.port))
  const enableServer = form.handleSubmit(async (fields) => {
    await onChangePort(name, fields.port)
    await onChangeEnabled(name, true)
  })

  return (
    <View className='gap-2 border-t border-hairline pt-3'>
      <View className='flex-row items-center gap-3'>
        <View className='flex-1'>
          <ToggleRow
            label={t(`connections.servers.${name}.label`)}
            hint={t(`connections.servers.${name}.hint`)}
            value={isOn}
            onChange={() => (isOn ? onChangeEnabled(name, false) : enableServer())}
          />
        </View>
        <View style={{ width: PORT_FIELD_WIDTH * Math.min(fontScale, MAX_PORT_FIELD_SCALE) }}>
          <FormTextField
            control={form.control}
            name='port'
            label={t('connections.portLabel', { server: t(`connections.servers.${name}.name`) })}
            isLabelHidden
            keypad='number'
            error={null}
            onBlur={savePort}
          />
        </View>
      </View>
      {/* The field is too narrow to hold its own error. */}
      {errorMessage && <Notice severity='error' message={errorMessage} />}
      {children}
    </View>
  )
}
