// React Native provides this global, but its type definitions omit it.
declare const performance: { now: () => number }

/** The clock of all motion samples. The sensors' own timestamps follow the adjustable wall clock. */
export function getMonotonicTimeMs(): number {
  return performance.now()
}
