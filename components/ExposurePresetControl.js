import { useTranslation } from 'react-i18next'
import SegmentedControl from './SegmentedControl'

const PRESETS = ['darkSite', 'suburb', 'city', 'auto']

/** The choice of exposure and gain preset, named by the sky that each suits. */
export default function ExposurePresetControl({ value, onChange }) {
  const { t } = useTranslation()

  return (
    <SegmentedControl
      label={t('camera.preset')}
      options={PRESETS.map((preset) => ({ value: preset, label: t(`camera.presets.${preset}`) }))}
      value={value}
      onChange={onChange}
    />
  )
}
