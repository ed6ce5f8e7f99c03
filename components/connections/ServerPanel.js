import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { createNumberField } from '../../utils/formFields'
import FormTextField from '../FormTextField'
import Panel from '../Panel'
import ToggleRow from '../ToggleRow'
import InlineField from './InlineField'

// Android lets no app listen below 1024.
const PORT_RULES = { min: 1024, max: 65535, isInteger: true }

/** One server's switch and port. A typed port is saved on leaving the field or turning it on. */
export default function ServerPanel({ server, onChangeEnabled, onChangePort, children }) {
  const { t } = useTranslation()
  const { name, port, isOn, error } = server
  const form = useForm({
    values: { port: String(port) },
    resolver: zodResolver(z.object({ port: createNumberField(t, PORT_RULES) })),
    shouldFocusError: false,
  })
  const portError = form.formState.errors.port?.message

  const savePort = form.handleSubmit((fields) => onChangePort(name, fields.port))
  const turnOn = form.handleSubmit(async (fields) => {
    await onChangePort(name, fields.port)
    await onChangeEnabled(name, true)
  })

  return (
    <Panel isSelected={isOn} className='gap-2'>
      <ToggleRow
        label={t(`connections.servers.${name}.label`)}
        hint={t(`connections.servers.${name}.hint`)}
        value={isOn}
        onChange={() => (isOn ? onChangeEnabled(name, false) : turnOn())}
      />
      <InlineField label={t('connections.port')}>
        <FormTextField
          control={form.control}
          name='port'
          label={t('connections.portLabel', { server: t(`connections.servers.${name}.name`) })}
          isLabelHidden
          keypad='number'
          error={portError ?? (error && t(`connections.serverErrors.${error}`))}
          onBlur={savePort}
        />
      </InlineField>
      {children}
    </Panel>
  )
}
