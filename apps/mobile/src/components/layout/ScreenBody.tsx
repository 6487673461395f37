import { spacing } from '@levare/shared/theme'
import { useState, type ReactNode } from 'react'
import { ScrollView } from 'react-native'
import { useBottomInset } from '../../hooks/useBottomInset'
import { createThemedStyles, selectStyles } from '../../theme/styles'

type Props = {
  /** Pinned actions follow, so a line marks where overflowing content passes under them. */
  hasFooter?: boolean
  isCentered?: boolean
  isScrollLocked?: boolean
  children: ReactNode
}

/** Fills the height below the header, and scrolls when its content needs more. */
export function ScreenBody({
  hasFooter = false,
  isCentered = false,
  isScrollLocked = false,
  children,
}: Props) {
  const styles = useStyles()
  const bottomInset = useBottomInset()
  const [height, setHeight] = useState(Infinity)
  const [contentHeight, setContentHeight] = useState(0)
  const [isScrolled, setIsScrolled] = useState(false)
  const isOverflowing = contentHeight > height

  return (
    <ScrollView
      tabIndex={0}
      scrollEnabled={!isScrollLocked}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      onContentSizeChange={(_width, measuredHeight) => setContentHeight(measuredHeight)}
      style={selectStyles(styles, 'body', {
        topEdge: isScrolled,
        bottomEdge: hasFooter && isOverflowing,
      })}
      contentContainerStyle={[
        selectStyles(styles, 'content', { centered: isCentered }),
        { paddingBottom: hasFooter ? spacing.xs : spacing.lg + bottomInset },
      ]}
    >
      {children}
    </ScrollView>
  )
}

const useStyles = createThemedStyles((colors) => ({
  body: { borderTopWidth: 1, borderBottomWidth: 1, borderColor: 'transparent' },
  topEdge: { borderTopColor: colors.divider },
  bottomEdge: { borderBottomColor: colors.divider },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
  centered: { justifyContent: 'center' },
}))
