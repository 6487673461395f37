import { findElements, hasFlag, type XmlElement } from './xml'

const TICKS_PER_QUARTER_NOTE = 1_920

export type ExportRange = {
  durationSeconds: number
  /** True if a marker is tied to bars and beats, whose conversion leaves out tempo ramps. */
  isEstimated: boolean
}

/** Returns the span between the session's start and end markers, unless it is missing or empty. */
export function readExportRange(root: XmlElement): ExportRange | undefined {
  const location = findElements(root, 'Locations', 'Location').find((element) =>
    hasFlag(element, 'IsSessionRange'),
  )
  const { start = '0', end = '0' } = location?.attributes ?? {}
  const durationSeconds = convertToSeconds(root, end) - convertToSeconds(root, start)
  const isEstimated = start.startsWith('b') || end.startsWith('b')
  return durationSeconds > 0 ? { durationSeconds, isEstimated } : undefined
}

/** A position is `a` and superclocks, `b` and ticks, or a plain sample count before Ardour 7. */
function convertToSeconds(root: XmlElement, position: string): number {
  const value = Number(position.slice(1))
  if (position.startsWith('a')) return value / getSuperclockRate(root)
  if (position.startsWith('b')) return convertTicksToSeconds(root, value)
  return Number(position) / Number(root.attributes['sample-rate'])
}

function convertTicksToSeconds(root: XmlElement, ticks: number): number {
  const tempos = findElements(root, 'TempoMap', 'Tempos', 'Tempo').map(({ attributes }) => {
    const [quarterNotes = 0, extraTicks = 0] = attributes.quarters?.split(':').map(Number) ?? []
    const quarterNotesPerMinute = (Number(attributes.npm) * 4) / Number(attributes['note-type'])
    return {
      startTicks: quarterNotes * TICKS_PER_QUARTER_NOTE + extraTicks,
      startSeconds: Number(attributes.sclock) / getSuperclockRate(root),
      ticksPerSecond: (quarterNotesPerMinute * TICKS_PER_QUARTER_NOTE) / 60,
    }
  })
  const tempo = tempos.findLast(({ startTicks }) => startTicks <= ticks)
  return tempo ? tempo.startSeconds + (ticks - tempo.startTicks) / tempo.ticksPerSecond : NaN
}

function getSuperclockRate(root: XmlElement): number {
  return Number(findElements(root, 'TempoMap')[0]?.attributes['superclocks-per-second'])
}
