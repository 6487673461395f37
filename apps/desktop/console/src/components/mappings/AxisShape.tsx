import type { Axis } from '@levare/desktop/src/mapping/mapping'

const CIRCLE = 'M8 2a6 6 0 1 0 0 12A6 6 0 0 0 8 2z'
const SQUARE = 'M2.5 2.5h11v11h-11z'
const TRIANGLE = 'M8 3l6 10.5H2z'

const FILLED = { fill: 'currentColor' }
const OUTLINED = { fill: 'none' }
const DASHED = { fill: 'none', strokeDasharray: '2 1', strokeDashoffset: 1, pathLength: 24 }

/** Angles are filled, positions outlined and accelerations dashed. */
export const AXIS_STYLES = {
  pitch: { d: CIRCLE, className: 'text-primary', ...FILLED },
  roll: { d: SQUARE, className: 'text-danger', ...FILLED },
  yaw: { d: TRIANGLE, className: 'text-warning', ...FILLED },
  x: { d: SQUARE, className: 'text-danger', ...OUTLINED },
  y: { d: CIRCLE, className: 'text-primary', ...OUTLINED },
  z: { d: TRIANGLE, className: 'text-warning', ...OUTLINED },
  ax: { d: SQUARE, className: 'text-danger', ...DASHED },
  ay: { d: CIRCLE, className: 'text-primary', ...DASHED },
  az: { d: TRIANGLE, className: 'text-warning', ...DASHED, pathLength: 18 },
}

type Props = { axis: Axis }

export function AxisShape({ axis }: Props) {
  return (
    <svg viewBox="0 0 16 16" className="size-4" aria-hidden>
      <path stroke="currentColor" strokeWidth="2" {...AXIS_STYLES[axis]} />
    </svg>
  )
}
