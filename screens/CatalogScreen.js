import { memo, useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, View } from 'react-native'
import CatalogList from '../components/catalog/CatalogList'
import FolderTabs from '../components/FolderTabs'
import Page from '../components/Page'
import StarFieldSVG from '../components/svg/StarFieldSVG'
import TargetDetailPane from '../components/targetDetail/TargetDetailPane'
import { useCatalogSearch } from '../hooks/useCatalogSearch'
import { useOpenScreen } from '../hooks/useOpenScreen'
import { useTargetDetail } from '../hooks/useTargetDetail'
import { useKeyboard } from '../theme/useKeyboard'
import { useTheme } from '../theme/useTheme'
import { useViewport } from '../theme/useViewport'

const COLLECTIONS = ['all', 'favorites', 'own']

const SelectedTargetPane = memo(function SelectedTargetPane({ target }) {
  return <TargetDetailPane detail={useTargetDetail(target)} />
})

/** Search and filters over every target. In landscape, the selected one's detail is beside them. */
export default function CatalogScreen({ route }) {
  const { t } = useTranslation()
  const { isLandscape } = useViewport()
  const { colors } = useTheme()
  const { isCompact } = useKeyboard()
  const openScreen = useOpenScreen()
  const search = useCatalogSearch()
  const [tappedId, setTappedId] = useState(null)
  const [revealedId, setRevealedId] = useState()

  // UserObjectForm returns here with the id of the target that it has added.
  const addedTargetId = route.params?.addedTargetId
  if (addedTargetId && addedTargetId !== revealedId) {
    setRevealedId(addedTargetId)
    setTappedId(addedTargetId)
    search.changeCollection('own')
  }

  const selectedTarget = isLandscape
    ? (search.targets.find(({ id }) => id === tappedId) ?? search.targets[0])
    : undefined
  const tabs = COLLECTIONS.map((value) => ({ value, label: t(`catalog.collections.${value}`) }))

  const selectTarget = useCallback(
    (target) => {
      Keyboard.dismiss()
      setTappedId(target.id)
      if (!isLandscape) openScreen('TargetDetail', { targetId: target.id })
    },
    [isLandscape, openScreen]
  )

  return (
    <Page>
      <View className='flex-1 flex-row'>
        <View className='flex-1'>
          {!isCompact && (
            <FolderTabs tabs={tabs} value={search.collection} onChange={search.changeCollection} />
          )}
          <CatalogList
            search={search}
            selectedId={selectedTarget?.id}
            onSelect={selectTarget}
            onAddTarget={() => openScreen('UserObjectForm', { name: search.matchedQuery })}
          />
        </View>
        {isLandscape && (
          <View className='flex-1 border-l border-hairline bg-dialog'>
            {selectedTarget ? (
              <SelectedTargetPane target={selectedTarget} />
            ) : (
              <StarFieldSVG color={colors.muted} />
            )}
          </View>
        )}
      </View>
    </Page>
  )
}
