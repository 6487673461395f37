import {
  MIN_TOUCH_TARGET,
  OUTLINE_WIDTH,
  radii,
  spacing,
  type ColorToken,
} from '@levare/shared/theme'
import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native'
import { useWindowClass } from '../../hooks/useWindowClass'
import { createThemedStyles, selectStyles } from '../../theme/styles'
import { useColors } from '../../theme/useColors'
import { Icon } from './Icon'
import type { LucideIcon } from './icons'
import { Text } from './Text'

type Variant = 'primary' | 'secondary' | 'danger' | 'dangerOutline'

type Props = {
  label: string
  onPress: () => void
  icon?: LucideIcon
  variant?: Variant
  isLarge?: boolean
  isDisabled?: boolean
  isLoading?: boolean
  style?: StyleProp<ViewStyle>
}

const CONTENT_COLORS: Record<Variant | 'disabled', { label: ColorToken; icon: ColorToken }> = {
  primary: { label: 'onPrimary', icon: 'onPrimary' },
  secondary: { label: 'text', icon: 'primary' },
  danger: { label: 'onDanger', icon: 'onDanger' },
  dangerOutline: { label: 'dangerText', icon: 'dangerText' },
  disabled: { label: 'textSubtle', icon: 'textSubtle' },
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'secondary',
  isLarge = false,
  isDisabled = false,
  isLoading = false,
  style,
}: Props) {
  const styles = useStyles()
  const colors = useColors()
  const { hasLargeText } = useWindowClass()
  const appearance = isDisabled && !isLoading ? 'disabled' : variant
  const contentColors = CONTENT_COLORS[appearance]

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={({ pressed }) => [
        selectStyles(styles, 'button', appearance, { large: isLarge, pressed }),
        style,
      ]}
    >
      <View style={selectStyles(styles, 'content', { hidden: isLoading })}>
        {icon && !hasLargeText && (
          <Icon icon={icon} color={contentColors.icon} size={isLarge ? 24 : 18} />
        )}
        <Text
          variant={isLarge ? 'controlLarge' : 'control'}
          color={contentColors.label}
          isCentered
          style={styles.label}
        >
          {label}
        </Text>
      </View>
      {isLoading && (
        <ActivityIndicator
          aria-hidden
          color={colors[contentColors.label]}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Pressable>
  )
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: MIN_TOUCH_TARGET + spacing.xs,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: radii.control,
    borderColor: colors.outline,
  },
  large: { minHeight: 64 },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surfaceVariant },
  danger: { backgroundColor: colors.danger },
  dangerOutline: { backgroundColor: colors.background },
  disabled: { backgroundColor: colors.surfaceVariant, borderColor: colors.divider },
  pressed: { opacity: 0.8, transform: [{ scale: 0.985 }] },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  hidden: { opacity: 0 },
  label: { flexShrink: 1 },
}))
