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
// In half of a narrower window, the filters and the rows would wrap.
const MIN_WIDTH_FOR_DETAIL_PANE = 780

const SelectedTargetPane = memo(function SelectedTargetPane({ target }) {
  return <TargetDetailPane detail={useTargetDetail(target)} />
})

/** Search and filters over every target. A wide window also shows the selected one's detail. */
export default function CatalogScreen({ route }) {
  const { t } = useTranslation()
  const { width, isLandscape } = useViewport()
  const hasDetailPane = isLandscape && width >= MIN_WIDTH_FOR_DETAIL_PANE
  const { colors } = useTheme()
  const { isCompact } = useKeyboard()
  const openScreen = useOpenScreen()
  const search = useCatalogSearch()
  const [tappedId, setTappedId] = useState(null)
  const [handledTargetId, setHandledTargetId] = useState()

  // UserObjectForm returns here with the id of the target that it has added.
  const addedTargetId = route.params?.addedTargetId
  if (addedTargetId && addedTargetId !== handledTargetId) {
    setHandledTargetId(addedTargetId)
    setTappedId(addedTargetId)
    search.changeCollection('own')
  }

  const selectedTarget = hasDetailPane
    ? (search.targets.find(({ id }) => id === tappedId) ?? search.targets[0])
    : undefined
  const tabs = COLLECTIONS.map((value) => ({ value, label: t(`catalog.collections.${value}`) }))

  const selectTarget = useCallback(
    (target) => {
      Keyboard.dismiss()
      setTappedId(target.id)
      if (!hasDetailPane) openScreen('TargetDetail', { targetId: target.id })
    },
    [hasDetailPane, openScreen]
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
            onAddTarget={() => openScreen('UserObjectForm', { name: search.query.trim() })}
          />
        </View>
        {hasDetailPane && (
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
