import type { MotionMode } from '@levare/shared/protocol'
import { spacing } from '@levare/shared/theme'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { SharedValue } from 'react-native-reanimated'
import type { MotionReading } from '../../stores/motionStore'
import { ATTITUDE_AXES, POSITION_AXES, type Axis } from '../../theme/axes'
import { AxisShape } from '../ui/AxisShape'
import { Text } from '../ui/Text'
import { AxisBar } from './AxisBar'
import { AxisReadouts } from './AxisReadouts'

type Props = { mode: MotionMode; reading: SharedValue<MotionReading> }

const AXES_BY_MODE: Record<MotionMode, readonly Axis[]> = {
  sensor: ATTITUDE_AXES,
  ar: POSITION_AXES,
  combo: [...ATTITUDE_AXES, ...POSITION_AXES],
}

/** Laid out as columns, so that the bars align whatever the language and text size. */
export function AxisMeters({ mode, reading }: Props) {
  const { t } = useTranslation()
  const axes = AXES_BY_MODE[mode]

  return (
    <View style={styles.table}>
      <View aria-hidden style={styles.column}>
        {axes.map((axis) => (
          <View key={axis} style={styles.label}>
            <AxisShape axis={axis} />
            <Text variant="tag">{t(`common.axes.${axis}`)}</Text>
          </View>
        ))}
      </View>
      <View style={[styles.column, styles.barColumn]}>
        {axes.map((axis) => (
          <AxisBar key={axis} axis={axis} reading={reading} />
        ))}
      </View>
      <View style={styles.column}>
        <AxisReadouts axes={axes} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  table: { flexDirection: 'row', gap: spacing.md },
  column: { justifyContent: 'space-around' },
  barColumn: { flex: 1 },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
})
