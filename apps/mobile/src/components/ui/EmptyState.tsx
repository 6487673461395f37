import { spacing } from '@levare/shared/theme'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useWindowClass } from '../../hooks/useWindowClass'
import { selectStyles } from '../../theme/styles'
import { BracketFrame } from './BracketFrame'
import { Text } from './Text'

type Props = { illustration: ReactNode; title: string; message: string; children?: ReactNode }

export function EmptyState({ illustration, title, message, children }: Props) {
  const { isShort } = useWindowClass()

  return (
    <BracketFrame style={selectStyles(styles, 'frame', { compact: isShort })}>
      {!isShort && (
        <View aria-hidden style={styles.illustration}>
          {illustration}
        </View>
      )}
      <View style={styles.texts}>
        <Text role="heading" variant="heading" isCentered>
          {title}
        </Text>
        <Text color="textMuted" isCentered>
          {message}
        </Text>
      </View>
      {children}
    </BracketFrame>
  )
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: 608,
    alignSelf: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xl,
  },
  compact: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.lg },
  illustration: { alignItems: 'center', paddingTop: spacing.sm },
  texts: { gap: spacing.sm },
})
