import { radii, spacing, type ColorToken } from '@levare/shared/theme'
import { View } from 'react-native'
import { createThemedStyles } from '../../theme/styles'
import { useColors } from '../../theme/useColors'
import { Text } from './Text'

export type BadgeContent = { label: string; color: ColorToken }

export function StatusBadge({ label, color }: BadgeContent) {
  const styles = useStyles()
  const colors = useColors()

  return (
    <View style={styles.container}>
      <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
      <Text variant="tag" style={styles.label}>
        {label}
      </Text>
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: 5,
    borderWidth: 1,
    borderRadius: radii.badge,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  swatch: { width: 10, height: 10 },
  label: { flexShrink: 1 },
}))
