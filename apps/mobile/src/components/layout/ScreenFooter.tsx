import { spacing } from '@levare/shared/theme'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

type Props = { children: ReactNode }

/** Actions pinned in thumb reach. */
export function ScreenFooter({ children }: Props) {
  return <View style={styles.footer}>{children}</View>
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
})
