import {
  encodeMessage,
  limits,
  type BounceRouting,
  type RoutingEntry,
} from '@levare/shared/protocol'

/** Truncates the lists to the protocol's limits. The output names take priority over `entries`. */
export function createRoutingPayload(
  jobId: string,
  entries: RoutingEntry[],
  fileNames: string[],
): BounceRouting {
  const outputs = fileNames.map((fileName, index) => ({ jobId, fileName, round: index + 1 }))
  const payload: BounceRouting = { jobId, entries: [], outputs: [], totalCount: entries.length }
  const getFreeBytes = () =>
    limits.maxHostMessageBytes -
    Buffer.byteLength(encodeMessage({ type: 'bounce.routing', payload }))

  payload.outputs = truncateRows(outputs, getFreeBytes())
  payload.entries = truncateRows(entries.slice(0, limits.maxRoutingEntries), getFreeBytes())
  if (payload.entries.length === entries.length) delete payload.totalCount
  return payload
}

/** Returns the leading `rows` that take at most `maxBytes` inside a JSON array. */
function truncateRows<Row>(rows: Row[], maxBytes: number): Row[] {
  let byteCount = 0
  for (const [index, row] of rows.entries()) {
    byteCount += Buffer.byteLength(`${JSON.stringify(row)},`)
    if (byteCount > maxBytes) return rows.slice(0, index)
  }
  return rows
}
