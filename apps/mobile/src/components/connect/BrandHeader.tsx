import { spacing } from '@levare/shared/theme'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useWindowClass } from '../../hooks/useWindowClass'
import { selectStyles } from '../../theme/styles'
import { Logo } from '../ui/Logo'
import { Text } from '../ui/Text'

export function BrandHeader() {
  const { t } = useTranslation()
  const { isShort } = useWindowClass()

  return (
    <View style={selectStyles(styles, 'header', { compactHeader: isShort })}>
      <View style={selectStyles(styles, 'wordmark', { compactWordmark: isShort })}>
        <Logo size={isShort ? 44 : 84} />
        <Text role="heading" variant="display">
          Levare
        </Text>
      </View>
      <Text color="textMuted" isCentered>
        {t('connect.tagline')}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, paddingTop: spacing.xxl, paddingBottom: spacing.md },
  compactHeader: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  wordmark: { alignItems: 'center', justifyContent: 'center' },
  compactWordmark: { flexDirection: 'row', gap: spacing.sm },
})
