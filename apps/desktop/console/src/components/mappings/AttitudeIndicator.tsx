import { createIntegerRange } from '../../lib/collections'
import { useHostState } from '../../stores/consoleStore'

const RADIUS = 80
/** The displacement at full pitch or roll. It keeps the horizon inside the disc. */
const MAX_OFFSET = 0.8 * RADIUS
const TICK_ANGLES = createIntegerRange(0, 35).map((index) => index * 10)

/** Decorative: the meters beside it state the same values. */
export function AttitudeIndicator() {
  const { pitch = 0, roll = 0, yaw = 0 } = useHostState((state) => state.motion.inputs)
  return (
    <svg viewBox="-112 -112 224 224" className="mx-auto size-52" aria-hidden>
      <clipPath id="attitude-disc">
        <circle r={RADIUS} />
      </clipPath>
      <circle r={RADIUS} className="fill-surface" />
      <g clipPath="url(#attitude-disc)">
        <g transform={`rotate(${roll * 90}) translate(0 ${-pitch * MAX_OFFSET})`}>
          <rect x={-RADIUS} width={2 * RADIUS} height={2 * RADIUS} className="fill-primary" />
          <rect x={roll * MAX_OFFSET - 12} y="-24" width="24" height="24" className="fill-danger" />
        </g>
      </g>
      {TICK_ANGLES.map((angle) => (
        <path
          key={angle}
          d="M0-91v-3"
          transform={`rotate(${angle})`}
          className="stroke-textSubtle"
        />
      ))}
      <g className="fill-none stroke-text stroke-2">
        <circle r={RADIUS} />
        <path d="M-6 0H6M0-6V6M-80 0h18M80 0H62M0-88v-11M0 88v11M-88 0h-11M88 0h11" />
        <path d="M0-85l-11-20h22z" transform={`rotate(${yaw * 180})`} className="fill-warning" />
      </g>
    </svg>
  )
}
