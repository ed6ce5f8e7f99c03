import { useTranslation } from 'react-i18next'
import { formatDeclination, formatRightAscension } from '../../utils/formatAngles'
import { parseDeclination, parseRightAscension } from '../../utils/parseCoordinates'
import FormTextField from '../FormTextField'

const FIELDS = [
  { name: 'raDeg', parseText: parseRightAscension, formatValue: formatRightAscension },
  { name: 'decDeg', parseText: parseDeclination, formatValue: formatDeclination },
]

/** Right ascension and declination. Each hint shows how the typed text was understood. */
export default function PositionFields({ control, values }) {
  const { t } = useTranslation()

  return FIELDS.map(({ name, parseText, formatValue }) => {
    const { value, error } = parseText(values[name])
    const hint = error
      ? t(`userObjects.hints.${name}`)
      : t('userObjects.readAs', { value: formatValue(value) })
    return (
      <FormTextField
        key={name}
        control={control}
        name={name}
        label={t(`userObjects.fields.${name}`)}
        hint={hint}
        keypad='coordinate'
      />
    )
  })
}
