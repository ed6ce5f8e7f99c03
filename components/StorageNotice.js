import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context'
import Notice from './Notice'

const MARGIN = 8

/** Shows a storage `problem` from `useStorageProblem` above every screen, covering none. */
export default function StorageNotice({ problem, recordCount, onRetry, onDismiss, children }) {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const contentInsets = useMemo(() => (problem ? { ...insets, top: 0 } : insets), [insets, problem])
  const isFailedWrite = problem === 'failedWrite'

  return (
    <>
      {problem && (
        <View
          style={{
            paddingTop: insets.top + MARGIN,
            paddingRight: insets.right + MARGIN,
            paddingBottom: MARGIN,
            paddingLeft: insets.left + MARGIN,
          }}
        >
          <Notice
            severity={isFailedWrite ? 'error' : 'warning'}
            message={t(`storage.problems.${problem}`, { count: recordCount })}
            action={
              isFailedWrite
                ? { label: t('general.retry'), onPress: onRetry }
                : {
                    label: t('storage.dismiss'),
                    icon: 'close',
                    isIconOnly: true,
                    onPress: onDismiss,
                  }
            }
          />
        </View>
      )}
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
    </>
  )
}
