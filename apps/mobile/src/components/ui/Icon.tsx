import type { ColorToken } from '@levare/shared/theme'
import { View } from 'react-native'
import { useColors } from '../../theme/useColors'
import type { LucideIcon } from './icons'

type Props = { icon: LucideIcon; color?: ColorToken; size?: number; strokeWidth?: number }

export function Icon({ icon: IconComponent, color = 'text', size = 20, strokeWidth = 2 }: Props) {
  const colors = useColors()

  return (
    <View aria-hidden>
      <IconComponent color={colors[color]} size={size} strokeWidth={strokeWidth} />
    </View>
  )
}
