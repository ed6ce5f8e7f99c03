import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { formatTime } from '../../utils/formatTime'
import AppText from '../AppText'
import Button from '../Button'
import Icon from '../Icon'
import Panel from '../Panel'

function formatAlignmentState(t, selection) {
  if (!selection || selection.staleReason === 'otherTelescope') return t('telescopes.notAligned')
  const { alignment, staleReason } = selection
  return staleReason
    ? t('telescopes.alignedLongAgo', { date: formatTime(alignment.createdAt, 'date') })
    : t('telescopes.alignedAt', { time: formatTime(alignment.createdAt) })
}

/** One telescope profile with its alignment state and actions. */
export default function TelescopePanel({
  telescope,
  isActive,
  alignmentSelection,
  onAlign,
  onActivate,
  onEdit,
  onDelete,
}) {
  const { t } = useTranslation()
  const { name, type, mount, focalLengthMm, eyepieceFovArcmin } = telescope
  const isAligned = alignmentSelection?.staleReason === null

  return (
    <Panel role='group' aria-label={name} isSelected={isActive} className='gap-3'>
      <View className='gap-1'>
        <View className='flex-row items-start gap-2'>
          <AppText variant='title' className='flex-1'>
            {name}
          </AppText>
          {isActive && (
            <View className='rounded-full border border-accent bg-accentTint px-3 py-1'>
              <AppText variant='label'>{t('telescopes.active')}</AppText>
            </View>
          )}
        </View>
        <AppText variant='detail' color='muted'>
          {t('telescopes.summary', {
            type: t(`telescopes.types.${type}`),
            mount: t(`telescopes.mounts.${mount}`),
            focalLengthMm,
            eyepieceFovArcmin,
          })}
        </AppText>
        <View className='flex-row items-center gap-1.5'>
          <Icon
            name={isAligned ? 'checkmark-circle' : 'alert-circle-outline'}
            color={isAligned ? 'accent' : 'warning'}
            size={18}
          />
          <AppText variant='detail' className='flex-1'>
            {formatAlignmentState(t, alignmentSelection)}
          </AppText>
        </View>
      </View>

      <View className='flex-row gap-2'>
        {isActive ? (
          <Button
            label={t('align.title')}
            icon='locate-outline'
            variant='primary'
            onPress={onAlign}
            style={{ flex: 1 }}
          />
        ) : (
          <Button label={t('telescopes.activate')} onPress={onActivate} style={{ flex: 1 }} />
        )}
        <Button label={t('general.edit')} icon='create-outline' isIconOnly onPress={onEdit} />
        <Button label={t('general.delete')} icon='trash-outline' isIconOnly onPress={onDelete} />
      </View>
    </Panel>
  )
}
