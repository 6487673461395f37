import type { ArSample, AttitudeSample } from '@levare/mobile/src/device/motionSources'
import { computeUpVector, isUnitQuaternion } from '@levare/mobile/src/services/motion/attitude'
import { parse } from 'csv-parse/sync'

const ATTITUDE_COLUMNS = ['timestampMs', 'qx', 'qy', 'qz', 'qw']
const POSITION_COLUMNS = ['timestampMs', 'x', 'y', 'z']
const DELIMITERS = [',', ';', '\t', '|']
const UPRIGHT_ORIENTATION = { x: 0, y: 0, z: 0, w: 1 }

export type Trace =
  { mode: 'sensor'; samples: AttitudeSample[] } | { mode: 'ar'; samples: ArSample[] }

type Row = { lineNumber: number; getCell: (columnName: string) => string }

function normalizeColumnName(name: string): string {
  return name.toLowerCase().replace(/[^a-z\d]/g, '')
}

/** Returns the rows below the first header that has all of `columnNames`, or null without one. */
function readRows(content: Buffer | string, columnNames: string[]): Row[] | null {
  for (const delimiter of DELIMITERS) {
    const records = parse(content, {
      delimiter,
      bom: true,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
    })
    const headerIndex = records.findIndex((cells) =>
      columnNames.every((name) => findColumnIndex(cells, name) !== -1),
    )
    const header = records[headerIndex]
    if (!header) continue

    return records.flatMap((cells, index) => {
      if (index <= headerIndex || cells.join('').trim() === '') return []
      const getCell = (name: string) => cells[findColumnIndex(header, name)]?.trim() ?? ''
      return [{ lineNumber: index + 1, getCell }]
    })
  }
  return null
}

function findColumnIndex(header: string[], columnName: string): number {
  return header.map(normalizeColumnName).indexOf(normalizeColumnName(columnName))
}

function readNumber({ lineNumber, getCell }: Row, columnName: string): number {
  const text = getCell(columnName)
  const value = Number(text.replace(',', '.').replace('−', '-'))
  if (text === '' || !Number.isFinite(value)) {
    throw new Error(`Line ${lineNumber}: ${columnName} must be a number, but is "${text}".`)
  }
  return value
}

function readTimestamp(row: Row, previousRow: Row | undefined): number {
  const timestampMs = readNumber(row, 'timestampMs')
  if (previousRow && timestampMs < readNumber(previousRow, 'timestampMs')) {
    throw new Error(
      `Line ${row.lineNumber}: timestampMs "${row.getCell('timestampMs')}" is below the previous ` +
        'value. Sort the rows by time, and write numbers without thousands separators.',
    )
  }
  return timestampMs
}

function readAttitudeSample(row: Row, index: number, rows: Row[]): AttitudeSample {
  const timestampMs = readTimestamp(row, rows[index - 1])
  const orientation = {
    x: readNumber(row, 'qx'),
    y: readNumber(row, 'qy'),
    z: readNumber(row, 'qz'),
    w: readNumber(row, 'qw'),
  }
  if (!isUnitQuaternion(orientation)) {
    throw new Error(`Line ${row.lineNumber}: qx, qy, qz and qw must form a unit quaternion.`)
  }
  return { timestampMs, orientation, acceleration: computeUpVector(orientation) }
}

function readPositionSample(row: Row, index: number, rows: Row[]): ArSample {
  return {
    timestampMs: readTimestamp(row, rows[index - 1]),
    position: { x: readNumber(row, 'x'), y: readNumber(row, 'y'), z: readNumber(row, 'z') },
    orientation: UPRIGHT_ORIENTATION,
    tracking: 'normal',
  }
}

/** Parses a CSV trace of attitudes or positions. Other columns are ignored. */
export function parseTrace(content: Buffer | string): Trace {
  const attitudeRows = readRows(content, ATTITUDE_COLUMNS)
  if (attitudeRows?.length) return { mode: 'sensor', samples: attitudeRows.map(readAttitudeSample) }

  const positionRows = readRows(content, POSITION_COLUMNS)
  if (positionRows?.length) return { mode: 'ar', samples: positionRows.map(readPositionSample) }

  throw new Error(
    `A trace is a UTF-8 CSV file with the header ${ATTITUDE_COLUMNS.join()} or ` +
      `${POSITION_COLUMNS.join()}, and at least one row below it.`,
  )
}
