/** Matches an object whose components equal those of `expected` to five decimal places. */
export function matchVector(expected: Record<string, number>) {
  return Object.fromEntries(
    Object.entries(expected).map(([axis, value]) => [axis, expect.closeTo(value, 5)]),
  )
}
