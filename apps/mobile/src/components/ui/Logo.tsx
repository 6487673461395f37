import Svg, { Path } from 'react-native-svg'
import { ATTITUDE_AXES, axisAppearances, type AttitudeAxis } from '../../theme/axes'
import { useColors } from '../../theme/useColors'

type Props = { size: number; axes?: readonly AttitudeAxis[] }

/** The geometry of `assets/logo.svg`: one shape for each attitude axis. */
const SHAPE_PATHS = {
  pitch: 'M6 50a44 44 0 0 0 88 0z',
  roll: 'M14 21h25v25H14z',
  yaw: 'M48 46h40L68 10z',
}

export function Logo({ size, axes = ATTITUDE_AXES }: Props) {
  const colors = useColors()

  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      {axes.map((axis) => (
        <Path
          key={axis}
          d={SHAPE_PATHS[axis]}
          fill={colors[axisAppearances[axis].color]}
          transform="rotate(-18 50 50)"
        />
      ))}
    </Svg>
  )
}
