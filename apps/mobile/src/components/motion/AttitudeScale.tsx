import { OUTLINE_WIDTH } from '@levare/shared/theme'
import { StyleSheet } from 'react-native'
import Svg, { Circle, Path } from 'react-native-svg'
import { useColors } from '../../theme/useColors'

type Props = { size: number }

export const DISC_RADIUS_PERCENT = 39

const MAX_STROKE_WIDTH = 1.5
const TICK_RADIUS = 45
const TICK_COUNT = 36
const TICK_SPACING = (2 * Math.PI * TICK_RADIUS) / TICK_COUNT

/** The static rim, ticks and center mark of the attitude indicator, in a 100 × 100 view box. */
export function AttitudeScale({ size }: Props) {
  const colors = useColors()
  const strokeWidth = Math.min((OUTLINE_WIDTH * 100) / size, MAX_STROKE_WIDTH)
  const tickWidth = strokeWidth / 2

  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 100 100"
      fill="none"
      stroke={colors.text}
      strokeWidth={strokeWidth}
      style={StyleSheet.absoluteFill}
    >
      <Circle
        cx={50}
        cy={50}
        r={TICK_RADIUS}
        stroke={colors.textSubtle}
        strokeWidth={2}
        strokeDasharray={[tickWidth, TICK_SPACING - tickWidth]}
        strokeDashoffset={tickWidth / 2}
      />
      <Circle cx={50} cy={50} r={DISC_RADIUS_PERCENT} />
      <Path d="M50 3v5M50 92v5M3 50h5M92 50h5M11 50h9M80 50h9M47 50h6M50 47v6" />
    </Svg>
  )
}
