import {
  fontFamilies,
  MIN_TOUCH_TARGET,
  radii,
  spacing,
  type ColorToken,
} from '@levare/shared/theme'
import { useIsFocused } from '@react-navigation/native'
import { Pressable, View } from 'react-native'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { createThemedStyles, selectStyles } from '../../theme/styles'
import { FirstLineIcon } from './FirstLineIcon'
import type { LucideIcon } from './icons'
import { NO_BREAK_SPACE, Text } from './Text'

type Tone = 'info' | 'warning' | 'danger'

type Props = {
  icon: LucideIcon
  title?: string
  message: string
  tone?: Tone
  /** The whole notice is its touch target. With `icon`, the label is only spoken. */
  action?: { label: string; icon?: LucideIcon; onPress: () => void }
}

const CONTENT_COLORS: Record<Tone, ColorToken> = {
  info: 'text',
  warning: 'onWarning',
  danger: 'onDanger',
}

export function Notice({ icon, title, message, tone = 'warning', action }: Props) {
  const styles = useStyles()
  const color = CONTENT_COLORS[tone]
  useAnnouncement(useIsFocused() ? message : undefined)

  const actionText = action?.icon ? undefined : action?.label.replaceAll(' ', NO_BREAK_SPACE)
  const content = (
    <>
      <FirstLineIcon icon={icon} color={color} />
      <View style={styles.texts}>
        {title !== undefined && (
          <Text variant="control" color={color}>
            {title}
          </Text>
        )}
        <Text variant="detail" color={color}>
          <Text variant="detail" color={color}>
            {message}
          </Text>
          {actionText && ' '}
          {actionText && (
            <Text variant="detail" color={color} style={styles.actionLabel}>
              {actionText}
            </Text>
          )}
        </Text>
      </View>
      {action?.icon && <FirstLineIcon icon={action.icon} color={color} />}
    </>
  )

  if (!action)
    return (
      <View accessible style={selectStyles(styles, 'notice', tone)}>
        {content}
      </View>
    )
  return (
    <Pressable
      role="button"
      accessibilityHint={action.icon && action.label}
      onPress={() => action.onPress()}
      style={({ pressed }) => selectStyles(styles, 'notice', tone, { pressed })}
    >
      {content}
    </Pressable>
  )
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  info: { backgroundColor: colors.surfaceVariant },
  warning: { backgroundColor: colors.warning },
  danger: { backgroundColor: colors.danger },
  pressed: { opacity: 0.8 },
  texts: { flex: 1 },
  actionLabel: { fontFamily: fontFamilies.sansSemiBold, textDecorationLine: 'underline' },
}))
