import { OUTLINE_WIDTH, spacing, type ColorToken } from '@levare/shared/theme'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { useColors } from '../../theme/useColors'

type Props = ViewProps & { color?: ColorToken }

const CORNERS = ['topLeft', 'topRight', 'bottomLeft', 'bottomRight'] as const

export function BracketFrame({ color = 'warning', style, children, ...viewProps }: Props) {
  const colors = useColors()

  return (
    <View style={[styles.frame, style]} {...viewProps}>
      {CORNERS.map((corner) => (
        <View
          key={corner}
          style={[styles.bracket, styles[corner], { borderColor: colors[color] }]}
        />
      ))}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  bracket: { position: 'absolute', width: spacing.xl, height: spacing.xl, maxHeight: '36%' },
  topLeft: { top: 0, left: 0, borderTopWidth: OUTLINE_WIDTH, borderLeftWidth: OUTLINE_WIDTH },
  topRight: { top: 0, right: 0, borderTopWidth: OUTLINE_WIDTH, borderRightWidth: OUTLINE_WIDTH },
  bottomLeft: {
    bottom: 0,
    left: 0,
    borderBottomWidth: OUTLINE_WIDTH,
    borderLeftWidth: OUTLINE_WIDTH,
  },
  bottomRight: {
    bottom: 0,
    right: 0,
    borderBottomWidth: OUTLINE_WIDTH,
    borderRightWidth: OUTLINE_WIDTH,
  },
})
