import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { formatStarLocation } from '../../utils/formatStarLocation'
import AppText from '../AppText'
import Dialog from '../Dialog'
import Icon from '../Icon'
import Touchable from '../Touchable'

// One column in portrait and two in landscape.
const ROW_STYLE = { flexBasis: 240, flexGrow: 1 }

/** Every alignment star in the picture as a list, which is easier to hit with gloves. */
export default function StarChoiceDialog({ candidates, selectedTargetId, onSelect, onClose }) {
  const { t } = useTranslation()
  // Later solves must not reorder the rows under a finger.
  const [listedCandidates] = useState(candidates)

  return (
    <Dialog title={t('align.chooseStar')} isWide onClose={onClose} closeLabel={t('general.cancel')}>
      <View className='flex-row flex-wrap gap-2'>
        {listedCandidates.map((candidate) => {
          const { id, name } = candidate.target
          const isSelected = id === selectedTargetId
          return (
            <Touchable
              key={id}
              role='radio'
              aria-label={name}
              aria-checked={isSelected}
              onPress={() => onSelect(id)}
              style={ROW_STYLE}
              className={`flex-row items-center gap-3 rounded-xl border bg-surface px-4 py-2 ${isSelected ? 'border-accent' : 'border-hairline'}`}
            >
              <View className='flex-1'>
                <AppText variant='heading'>{name}</AppText>
                <AppText variant='detail' color='muted'>
                  {formatStarLocation(t, candidate)}
                </AppText>
              </View>
              {isSelected && <Icon name='checkmark' color='accent' size={24} />}
            </Touchable>
          )
        })}
      </View>
    </Dialog>
  )
}
