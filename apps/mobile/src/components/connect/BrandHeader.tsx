import { spacing } from '@levare/shared/theme'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useAppStore } from '../../hooks/useApplication'
import { useWindowClass } from '../../hooks/useWindowClass'
import { selectStyles } from '../../theme/styles'
import { Logo } from '../ui/Logo'
import { Text } from '../ui/Text'

export function BrandHeader() {
  const { t } = useTranslation()
  const hasManyHosts = useAppStore('hosts', (state) => state.savedHosts.length > 2)
  const { isShort, hasLargeText } = useWindowClass()
  const isCompact = isShort || hasManyHosts

  return (
    <View style={selectStyles(styles, 'header', { compactHeader: isCompact })}>
      <View style={selectStyles(styles, 'wordmark', { compactWordmark: isCompact })}>
        <Logo size={isCompact ? 44 : 84} />
        <Text role="heading" variant="display">
          Levare
        </Text>
      </View>
      {!hasLargeText && (
        <Text color="textMuted" isCentered>
          {t('connect.tagline')}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, paddingTop: spacing.xxl, paddingBottom: spacing.md },
  compactHeader: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  wordmark: { alignItems: 'center', justifyContent: 'center' },
  compactWordmark: { flexDirection: 'row', gap: spacing.sm },
})
