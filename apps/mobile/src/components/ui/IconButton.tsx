import { MIN_TOUCH_TARGET, radii, type ColorToken } from '@levare/shared/theme'
import { Pressable } from 'react-native'
import { createThemedStyles, selectStyles } from '../../theme/styles'
import { Icon } from './Icon'
import type { LucideIcon } from './icons'

type Props = {
  icon: LucideIcon
  label: string
  onPress: () => void
  color?: ColorToken
  size?: number
}

export function IconButton({ icon, label, onPress, color, size = 24 }: Props) {
  const styles = useStyles()

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => selectStyles(styles, 'button', { pressed })}
    >
      <Icon icon={icon} color={color} size={size} />
    </Pressable>
  )
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  pressed: { backgroundColor: colors.surfaceVariant },
}))
