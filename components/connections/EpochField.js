import { useTranslation } from 'react-i18next'
import SegmentedControl from '../SegmentedControl'
import InlineField from './InlineField'

const EPOCHS = ['jnow', 'j2000']

/** LX200 has no way to state its epoch, and its clients disagree, so the user chooses. */
export default function EpochField({ value, onChange }) {
  const { t } = useTranslation()
  const label = t('connections.epoch.label')
  const options = EPOCHS.map((epoch) => ({ value: epoch, label: t(`connections.epoch.${epoch}`) }))

  return (
    <InlineField label={label}>
      <SegmentedControl label={label} options={options} value={value} onChange={onChange} />
    </InlineField>
  )
}
