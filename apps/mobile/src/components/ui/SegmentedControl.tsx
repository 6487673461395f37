import {
  MIN_TOUCH_TARGET,
  OUTLINE_WIDTH,
  radii,
  spacing,
  type ColorToken,
} from '@levare/shared/theme'
import { Pressable, View } from 'react-native'
import { useWindowClass } from '../../hooks/useWindowClass'
import { createThemedStyles, selectStyles } from '../../theme/styles'
import { Icon } from './Icon'
import { LockIcon } from './icons'
import { Text } from './Text'

type Option<Value> = { value: Value; label: string; isLocked?: boolean }

type Props<Value> = {
  label: string
  options: Option<Value>[]
  value: Value
  onChange: (value: Value) => void
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  const styles = useStyles()
  const { hasLargeText } = useWindowClass()

  function getLabelColor(option: Option<Value>): ColorToken {
    if (option.value === value) return 'background'
    return option.isLocked ? 'textSubtle' : 'text'
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      {options.map((option) => (
        <Pressable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          disabled={option.isLocked}
          onPress={() => onChange(option.value)}
          style={({ pressed }) =>
            selectStyles(styles, 'segment', { pressed, selected: option.value === value })
          }
        >
          {option.isLocked && !hasLargeText && (
            <Icon icon={LockIcon} color="textSubtle" size={14} />
          )}
          <Text variant="control" color={getLabelColor(option)}>
            {option.label}
          </Text>
        </Pressable>
      ))}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  // Segments wrap onto further lines when large text no longer fits beside each other.
  control: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    overflow: 'hidden',
    borderWidth: OUTLINE_WIDTH,
    borderRadius: radii.control,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant,
  },
  segment: {
    flexGrow: 1,
    // Below a third, because Yoga includes the outline in the percentage.
    minWidth: '32%',
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  pressed: { backgroundColor: colors.divider },
  selected: { backgroundColor: colors.text },
}))
