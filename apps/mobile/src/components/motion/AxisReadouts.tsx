import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useDecimalFormat } from '../../hooks/useDecimalFormat'
import { axisAppearances, type Axis } from '../../theme/axes'
import { NO_BREAK_SPACE, NO_VALUE, Text } from '../ui/Text'
import { useLiveSources } from './useLiveSources'
import { useSampledReading } from './useReading'

type Props = { axes: readonly Axis[] }

/** Half of the last displayed digit: anything smaller shows as zero, without a sign. */
const ZERO_THRESHOLD = 0.005

function getSign(value: number): string {
  if (Math.abs(value) < ZERO_THRESHOLD) return NO_BREAK_SPACE
  return value > 0 ? '+' : '−'
}

export function AxisReadouts({ axes }: Props) {
  const { t } = useTranslation()
  const decimalFormat = useDecimalFormat()
  const reading = useSampledReading()
  const { hasAttitude, hasPosition } = useLiveSources()

  return axes.map((axis) => {
    const { isPosition } = axisAppearances[axis]
    const isLive = isPosition ? hasPosition : hasAttitude
    const unit = isPosition ? ' m' : ''
    const numberText = `${getSign(reading[axis])}${decimalFormat.format(Math.abs(reading[axis]))}${unit}`
    // Padded, so that the bars keep their width.
    const valueText = isLive ? numberText : NO_VALUE.padStart(numberText.length, NO_BREAK_SPACE)
    return (
      <Text
        key={axis}
        variant="mono"
        aria-label={`${t(`common.axes.${axis}`)} ${valueText.trim()}`}
        style={styles.readout}
      >
        {valueText}
      </Text>
    )
  })
}

const styles = StyleSheet.create({
  readout: { paddingVertical: 2, textAlign: 'right' },
})
