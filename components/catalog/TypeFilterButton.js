import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { TARGET_TYPES } from '../../sky/targetTypes'
import { useTheme } from '../../theme/useTheme'
import AppText from '../AppText'
import Button from '../Button'
import Chip from '../Chip'
import Dialog from '../Dialog'
import TargetGlyphSVG from '../svg/TargetGlyphSVG'
import { getChoiceClasses } from '../getChoiceClasses'
import Touchable from '../Touchable'

const TILE_PLACEMENT = { flexGrow: 1, flexBasis: 124 }

function TypeTile({ type, isChecked, onPress }) {
  const { t } = useTranslation()
  const { colors } = useTheme()

  return (
    <Touchable
      role='checkbox'
      aria-checked={isChecked}
      onPress={onPress}
      style={TILE_PLACEMENT}
      className={`flex-row items-center gap-2 px-2.5 ${getChoiceClasses(isChecked)}`}
    >
      <TargetGlyphSVG type={type} size={24} color={colors.foreground} />
      <AppText variant='label' className='flex-1'>
        {t(`catalog.types.${type}`)}
      </AppText>
    </Touchable>
  )
}

/** Shows and edits the chosen target `types`. An empty array means every type. */
export default function TypeFilterButton({ types, onChange }) {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)

  function closeDialog() {
    setIsOpen(false)
  }

  function clearTypes() {
    onChange([])
    closeDialog()
  }

  function toggleType(type) {
    onChange(types.includes(type) ? types.filter((item) => item !== type) : [...types, type])
  }

  return (
    <>
      <Chip
        label={t('catalog.typeFilter', { count: types.length })}
        icon={types.length === 0 ? 'shapes-outline' : undefined}
        isActive={types.length > 0}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          title={t('catalog.typeFilterTitle')}
          onClose={closeDialog}
          actions={
            <>
              <Button label={t('catalog.allTypes')} onPress={clearTypes} style={{ flex: 1 }} />
              <Button
                label={t('general.done')}
                variant='primary'
                onPress={closeDialog}
                style={{ flex: 1 }}
              />
            </>
          }
        >
          <View className='flex-row flex-wrap gap-1.5'>
            {TARGET_TYPES.map((type) => (
              <TypeTile
                key={type}
                type={type}
                isChecked={types.includes(type)}
                onPress={() => toggleType(type)}
              />
            ))}
          </View>
        </Dialog>
      )}
    </>
  )
}
