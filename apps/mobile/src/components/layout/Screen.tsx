import { spacing } from '@levare/shared/theme'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useWindowClass } from '../../hooks/useWindowClass'
import { selectStyles } from '../../theme/styles'

type Props = { isWide?: boolean; children: ReactNode }

/** The centered column of a screen, clear of the status bar. */
export function Screen({ isWide = false, children }: Props) {
  const insets = useSafeAreaInsets()
  const { hasSidebar } = useWindowClass()

  return (
    <View
      style={[
        selectStyles(styles, 'screen', { wide: isWide, besideSidebar: hasSidebar }),
        { paddingTop: insets.top },
      ]}
    >
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, width: '100%', maxWidth: 640, alignSelf: 'center' },
  wide: { maxWidth: 1200 },
  besideSidebar: { paddingHorizontal: spacing.sm },
})
