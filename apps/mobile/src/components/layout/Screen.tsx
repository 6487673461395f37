import { spacing } from '@levare/shared/theme'
import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useWindowClass } from '../../hooks/useWindowClass'
import { selectStyles } from '../../theme/styles'

type Props = { isWide?: boolean; children: ReactNode }

/** The centered column of a screen, clear of the status bar. The tab bar covers the bottom inset. */
export function Screen({ isWide = false, children }: Props) {
  const insets = useSafeAreaInsets()
  const { hasSidebar } = useWindowClass()

  return (
    <View
      style={[
        selectStyles(styles, 'screen', { wide: isWide, besideSidebar: hasSidebar }),
        { paddingTop: insets.top, paddingBottom: hasSidebar ? insets.bottom : 0 },
      ]}
    >
      {children}
    </View>
  )
}

type BodyProps = ScrollViewProps & {
  /** No footer follows, so the body provides the bottom margin. */
  isLast?: boolean
}

/** Fills the height between header and footer, and scrolls when its content needs more. */
export function ScreenBody({ isLast = false, ...scrollViewProps }: BodyProps) {
  return (
    <ScrollView
      tabIndex={0}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={selectStyles(styles, 'body', { lastBody: isLast })}
      {...scrollViewProps}
    />
  )
}

/** Actions pinned in thumb reach. */
export function ScreenFooter({ children }: { children: ReactNode }) {
  return <View style={styles.footer}>{children}</View>
}

const styles = StyleSheet.create({
  screen: { flex: 1, width: '100%', maxWidth: 640, alignSelf: 'center' },
  wide: { maxWidth: 1200 },
  besideSidebar: { paddingHorizontal: spacing.sm },
  body: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  lastBody: { paddingBottom: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
})
