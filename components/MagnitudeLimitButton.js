import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import AppText from './AppText'
import Chip from './Chip'
import Dialog from './Dialog'

const MAGNITUDE_LIMITS = [5, 6, 7, 8, 9, 10, 11, 12, 13, 14]
const FIVE_PER_ROW = { flexGrow: 1, flexBasis: '17%' }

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
          <View role='radiogroup' className='flex-row flex-wrap gap-1.5'>
            {MAGNITUDE_LIMITS.map((limit) => (
              <Chip
                key={limit}
                role='radio'
                aria-checked={limit === magLimit}
                label={String(limit)}
                isActive={limit === magLimit}
                onPress={() => chooseLimit(limit)}
                style={FIVE_PER_ROW}
              />
            ))}
          </View>
          {isOptional && (
            <Chip
              label={t('catalog.noMagLimit')}
              isActive={magLimit === null}
              onPress={() => chooseLimit(null)}
            />
          )}
        </Dialog>
      )}
    </>
  )
}
