import { spacing } from '@levare/shared/theme'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useAppStore } from '../../hooks/useApplication'
import { CircleAlertIcon } from '../ui/icons'
import { Notice } from '../ui/Notice'

/** Sits above the scrolling body, so that a failed save shows at any scroll position. */
export function StorageNotice() {
  const { t } = useTranslation()
  const { problem, retryStorage } = useAppStore('storage', (state) => state)

  if (!problem) return null
  return (
    <View style={styles.container}>
      <Notice
        tone="danger"
        icon={CircleAlertIcon}
        message={t(`common.storage.${problem}`)}
        action={{ label: t('common.retry'), onPress: retryStorage }}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
})
