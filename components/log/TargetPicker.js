import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { formatTargetSummary } from '../../sky/targetSummary'
import { useTheme } from '../../theme/useTheme'
import AppText from '../AppText'
import Button from '../Button'
import TargetGlyphSVG from '../svg/TargetGlyphSVG'
import TargetRow from '../TargetRow'
import TargetSearchField from '../TargetSearchField'

// As many as show between the field and a keyboard on a small phone.
const MAX_MATCH_COUNT = 4

function TargetSearch({ timeMs, error, searchTargets, onChange }) {
  const { t } = useTranslation()
  const [query, setQuery] = useState('')
  const matches = useMemo(
    () => (query.trim() ? searchTargets(query).targets.slice(0, MAX_MATCH_COUNT) : null),
    [query, searchTargets]
  )

  return (
    <View className='gap-2'>
      <TargetSearchField
        label={t('log.target')}
        value={query}
        onChangeText={setQuery}
        hint={matches?.length === 0 ? t('log.noTargetMatch') : undefined}
        error={error}
      />
      {matches?.length > 0 && (
        <View>
          {matches.map((match) => (
            <TargetRow key={match.id} target={match} timeMs={timeMs} onPress={onChange} />
          ))}
        </View>
      )}
    </View>
  )
}

/**
 * The chosen target's `name`, or a search for one while `name` is null. `target` is null once an
 * own target has been deleted. `onChange` gets the new target, or null to choose again.
 */
export default function TargetPicker({ name, target, ...searchProps }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { timeMs, onChange } = searchProps

  if (name === null) return <TargetSearch {...searchProps} />
  return (
    <View className='flex-row items-center gap-2.5 rounded-2xl border border-hairline bg-surface p-2 pl-3'>
      <TargetGlyphSVG type={target?.type ?? 'custom'} size={28} color={colors.accent} />
      <View className='flex-1'>
        <AppText variant='heading'>{name}</AppText>
        <AppText variant='detail' color='muted'>
          {target ? formatTargetSummary(t, target, timeMs) : t('targetDetail.deletedTitle')}
        </AppText>
      </View>
      <Button label={t('log.changeTarget')} onPress={() => onChange(null)} />
    </View>
  )
}
