import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import AppText from './AppText'
import Button from './Button'
import Chip from './Chip'
import Dialog from './Dialog'
import SegmentedControl from './SegmentedControl'

const LIMIT_OPTIONS = [5, 6, 7, 8, 9, 10, 11, 12, 13, 14].map((value) => ({
  value,
  label: String(value),
}))

/** Shows and edits `magLimit`. With `isOptional`, the user may also choose null, no limit. */
export default function MagnitudeLimitButton({ magLimit, isOptional = false, onChange }) {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)

  function chooseLimit(limit) {
    onChange(limit)
    setIsOpen(false)
  }

  return (
    <>
      <Chip
        label={magLimit === null ? t('catalog.anyMagnitude') : t('catalog.magLimit', { magLimit })}
        icon='star-outline'
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title={t('catalog.magLimitTitle')} onClose={() => setIsOpen(false)}>
          <AppText color='muted'>{t('catalog.magLimitHint')}</AppText>
          <SegmentedControl
            label={t('catalog.magLimitTitle')}
            options={LIMIT_OPTIONS}
            value={magLimit}
            onChange={chooseLimit}
          />
          {isOptional && (
            <Button
              label={t('catalog.noMagLimit')}
              variant={magLimit === null ? 'primary' : 'secondary'}
              onPress={() => chooseLimit(null)}
            />
          )}
        </Dialog>
      )}
    </>
  )
}
