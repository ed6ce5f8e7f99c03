import { useTranslation } from 'react-i18next'
import LabelledRow from '../LabelledRow'
import SegmentedControl from '../SegmentedControl'

/** A row that picks one of `values`. Its text is under `settings.choices.<name>`. */
export default function SettingChoice({ name, values, value, hint, onChange, children }) {
  const { t } = useTranslation()
  const label = t(`settings.choices.${name}.label`)
  const options = values.map((option) => ({
    value: option,
    label: t(`settings.choices.${name}.options.${option}`),
  }))

  return (
    <LabelledRow label={label} hint={hint}>
      <SegmentedControl label={label} options={options} value={value} onChange={onChange} />
      {children}
    </LabelledRow>
  )
}
