import Svg, { Path } from 'react-native-svg'
import { axisAppearances, type Axis } from '../../theme/axes'
import { useColors } from '../../theme/useColors'

type Props = { axis: Axis; size?: number }

const SHAPE_PATHS = {
  circle: 'M1.5 7a5.5 5.5 0 1 0 11 0a5.5 5.5 0 1 0-11 0z',
  square: 'M2 2h10v10H2z',
  triangle: 'M7 2.4 12.2 12H1.8z',
}

export function AxisShape({ axis, size = 14 }: Props) {
  const colors = useColors()
  const { shape, color, isPosition } = axisAppearances[axis]

  return (
    <Svg width={size} height={size} viewBox="0 0 14 14">
      <Path
        d={SHAPE_PATHS[shape]}
        fill={isPosition ? 'none' : colors[color]}
        stroke={colors[color]}
        strokeWidth={2}
      />
    </Svg>
  )
}
