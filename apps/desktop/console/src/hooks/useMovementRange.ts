import type { SourceTerm } from '@levare/desktop/src/mapping/mapping'
import { sumSource } from '@levare/desktop/src/mapping/transferFunction'
import { useState } from 'react'
import { useHostState } from '../stores/consoleStore'

/** Records the extremes of `source` since mount. `value` is `undefined` while no phone drives it. */
export function useMovementRange(source: SourceTerm[]) {
  const [range, setRange] = useState({ min: Infinity, max: -Infinity })
  const value = useHostState(({ motion: { deviceName, inputs } }) => {
    const isDriven = deviceName !== null && source.some(({ axis }) => axis in inputs)
    return isDriven ? sumSource(source, inputs) : undefined
  })

  if (value !== undefined && (value < range.min || value > range.max)) {
    setRange({ min: Math.min(range.min, value), max: Math.max(range.max, value) })
  }
  return { value, range: range.min <= range.max ? range : undefined }
}
