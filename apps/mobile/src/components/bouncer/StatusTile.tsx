import type { OutputStatus } from '@levare/shared/job'
import type { ValidationStatus } from '@levare/shared/protocol'
import { radii, type ColorToken } from '@levare/shared/theme'
import { StyleSheet, View } from 'react-native'
import { useColors } from '../../theme/useColors'
import { Icon } from '../ui/Icon'
import {
  AudioLinesIcon,
  CheckIcon,
  EllipsisIcon,
  MinusIcon,
  TriangleAlertIcon,
  XIcon,
  type LucideIcon,
} from '../ui/icons'

type Props = { status: ValidationStatus | OutputStatus }

const APPEARANCES: Record<
  Props['status'],
  { icon: LucideIcon; fill: ColorToken; color: ColorToken }
> = {
  pending: { icon: EllipsisIcon, fill: 'surfaceVariant', color: 'textSubtle' },
  skipped: { icon: MinusIcon, fill: 'surfaceVariant', color: 'textSubtle' },
  running: { icon: AudioLinesIcon, fill: 'primary', color: 'onPrimary' },
  pass: { icon: CheckIcon, fill: 'success', color: 'onPrimary' },
  warn: { icon: TriangleAlertIcon, fill: 'warning', color: 'onWarning' },
  fail: { icon: XIcon, fill: 'danger', color: 'onDanger' },
}

export function StatusTile({ status }: Props) {
  const colors = useColors()
  const { icon, fill, color } = APPEARANCES[status]

  return (
    <View style={[styles.tile, { backgroundColor: colors[fill] }]}>
      <Icon icon={icon} color={color} size={16} strokeWidth={2.25} />
    </View>
  )
}

const styles = StyleSheet.create({
  tile: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.badge,
  },
})
