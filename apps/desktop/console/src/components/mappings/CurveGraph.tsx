import type { Mapping } from '@levare/desktop/src/mapping/mapping'
import { computeLevel } from '@levare/desktop/src/mapping/transferFunction'
import clsx from 'clsx'
import { useMappingOutput } from '../../hooks/useMappingOutput'
import { createIntegerRange } from '../../lib/collections'
import { clampValue } from '../../lib/numbers'
import { AXIS_STYLES } from './AxisShape'

const SAMPLE_PERCENTS = createIntegerRange(0, 100)

function CurvePoint({ mapping }: { mapping: Mapping }) {
  const output = useMappingOutput(mapping.id)
  if (!output) return null

  const { min, max } = mapping.inputRange
  const position = clampValue((output.input - min) / (max - min), 0, 1)
  return (
    <span
      data-testid="curve-point"
      className="absolute size-3.5 -translate-x-1/2 translate-y-1/2 rounded-full border border-text bg-current"
      style={{ left: `${position * 100}%`, bottom: `${output.level * 100}%` }}
    />
  )
}

type Props = { mapping: Mapping; className: string }

/** Plots the level over the input range, in the color of the first source axis. */
export function CurveGraph({ mapping, className }: Props) {
  const { min, max } = mapping.inputRange
  const colorClass = AXIS_STYLES[mapping.source[0]?.axis ?? 'pitch'].className
  const points = SAMPLE_PERCENTS.map((percent) => {
    const level = computeLevel(mapping, min + ((max - min) * percent) / 100)
    return `${percent},${100 - level * 100}`
  }).join(' ')

  return (
    <span
      className={clsx('relative block rounded-control bg-surfaceVariant', colorClass, className)}
      aria-hidden
    >
      <span className="absolute inset-2.5">
        <svg
          viewBox="0 0 100 100"
          preserveAspectRatio="none"
          className="size-full overflow-visible *:[vector-effect:non-scaling-stroke]"
        >
          <path d="M50 0v100M0 50h100" className="stroke-textSubtle/35" />
          <polygon points={`0,100 ${points} 100,100`} className="fill-current opacity-30" />
          <polyline
            points={points}
            strokeLinecap="round"
            className="fill-none stroke-text stroke-2"
          />
        </svg>
        <CurvePoint mapping={mapping} />
      </span>
    </span>
  )
}
