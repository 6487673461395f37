import Svg, { Circle, Path, Rect } from 'react-native-svg'
import { useColors } from '../../theme/useColors'

/** Two tracks that join in a bus and end in a file. */
export function RoutingIllustration() {
  const colors = useColors()

  return (
    <Svg width={180} height={72}>
      <Path
        d="M32 14h20v44H32M52 36h20M116 36h26"
        fill="none"
        stroke={colors.textSubtle}
        strokeWidth={2}
        strokeDasharray="5 4"
      />
      <Circle cx={14} cy={14} r={12} fill={colors.primary} />
      <Circle cx={14} cy={58} r={12} fill={colors.primary} />
      <Rect x={78} y={20} width={32} height={32} fill={colors.danger} />
      <Path d="M142 52h36l-18-34z" fill={colors.warning} />
    </Svg>
  )
}
