import { MIN_TOUCH_TARGET, spacing, type ColorToken, type TextVariant } from '@levare/shared/theme'
import type { ReactNode } from 'react'
import { Pressable, View, type AccessibilityProps } from 'react-native'
import { useWindowClass } from '../../hooks/useWindowClass'
import { createThemedStyles, selectStyles } from '../../theme/styles'
import { Text } from './Text'

type Props = AccessibilityProps & {
  title: string
  titleVariant?: TextVariant
  titleColor?: ColorToken
  /** Shown beside the title, or below it where both do not fit. */
  value?: string
  detail?: string
  detailColor?: ColorToken
  leading?: ReactNode
  trailing?: ReactNode
  onPress?: () => void
  isDisabled?: boolean
}

export const ROW_INSET = 14

export function ListRow({
  title,
  titleVariant = 'control',
  titleColor = 'text',
  value,
  detail,
  detailColor = 'textMuted',
  leading,
  trailing,
  onPress,
  isDisabled = false,
  ...accessibilityProps
}: Props) {
  const styles = useStyles()
  // With large text a detail can fill the screen, and a centered icon would be out of view.
  const isLeadingAtTop = useWindowClass().hasLargeText && detail !== undefined

  const content = (
    <>
      {leading && <View style={isLeadingAtTop && styles.topLeading}>{leading}</View>}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text variant={titleVariant} color={titleColor} style={styles.shrinking}>
            {title}
          </Text>
          {value !== undefined && (
            <Text variant="detail" color="textMuted" style={styles.shrinking}>
              {value}
            </Text>
          )}
        </View>
        {detail !== undefined && (
          <Text variant="detail" color={detailColor}>
            {detail}
          </Text>
        )}
      </View>
      {trailing}
    </>
  )

  if (!onPress) {
    return (
      <View accessible style={styles.row} {...accessibilityProps}>
        {content}
      </View>
    )
  }
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) =>
        selectStyles(styles, 'row', 'pressable', { pressed, disabled: isDisabled })
      }
      {...accessibilityProps}
    >
      {content}
    </Pressable>
  )
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: ROW_INSET,
    paddingVertical: spacing.sm,
  },
  pressable: { minHeight: MIN_TOUCH_TARGET + spacing.xs },
  pressed: { backgroundColor: colors.surfaceVariant },
  disabled: { opacity: 0.5 },
  topLeading: { alignSelf: 'flex-start', paddingTop: spacing.sm },
  texts: { flex: 1, gap: 2, paddingVertical: 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  shrinking: { maxWidth: '100%' },
}))
