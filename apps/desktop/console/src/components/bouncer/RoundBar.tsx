import { createIntegerRange } from '../../lib/collections'
import { clampValue } from '../../lib/numbers'

const MAX_SEGMENT_COUNT = 12

type Props = { label: string; percent: number; roundCount: number }

export function RoundBar({ label, percent, roundCount }: Props) {
  const segmentCount = roundCount > MAX_SEGMENT_COUNT ? 1 : Math.max(1, roundCount)
  return (
    <div role="progressbar" aria-label={label} aria-valuenow={percent} className="flex h-5 gap-1">
      {createIntegerRange(0, segmentCount - 1).map((index) => (
        <div key={index} className="flex-1 overflow-hidden rounded-badge bg-surfaceVariant">
          <div
            className="h-full origin-left bg-primary motion-safe:transition-transform"
            style={{
              transform: `scaleX(${clampValue((percent / 100) * segmentCount - index, 0, 1)})`,
            }}
          />
        </div>
      ))}
    </div>
  )
}
