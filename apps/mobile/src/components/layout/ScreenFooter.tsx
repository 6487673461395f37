import { spacing } from '@levare/shared/theme'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useBottomInset } from '../../hooks/useBottomInset'

type Props = { children: ReactNode }

/** Actions pinned in thumb reach. */
export function ScreenFooter({ children }: Props) {
  const paddingBottom = spacing.md + useBottomInset()

  return <View style={[styles.footer, { paddingBottom }]}>{children}</View>
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
})
