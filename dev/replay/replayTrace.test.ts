import { parseTrace } from './parseTrace'
import { replayTrace } from './replayTrace'

const POSITION_CSV = 'timestampMs,x,y,z\n0,1,2,3\n20.5,1.125,2,3\n'

function replayCsv(content, settings = {}) {
  return replayTrace(parseTrace(content), { sendRateHz: 100, smoothing: 0, ...settings })
}

it('replays quaternions in Sensor mode', () => {
  const frames = replayCsv('timestampMs,qx,qy,qz,qw\n0,0,0,0,1\n20,0.382683,0,0,0.92388\n')

  expect(frames).toMatchObject([
    { seq: 1, t: 0, mode: 'sensor', sensor: { pitch: 0 } },
    { seq: 2, t: 20, mode: 'sensor', sensor: { pitch: expect.closeTo(0.5) } },
  ])
})

it('replays positions in AR mode', () => {
  expect(replayCsv(POSITION_CSV)).toMatchObject([
    { t: 0, mode: 'ar', ar: { x: 0, y: 0, z: 0, tracking: 'normal' } },
    { t: 20, mode: 'ar', ar: { x: 0.125, y: 0, z: 0, tracking: 'normal' } },
  ])
})

it('applies the smoothing', () => {
  expect(replayCsv(POSITION_CSV, { smoothing: 0.5 })[1].ar.x).toBe(0.0625)
})

it.each([
  ['a byte order mark and CRLF', `\ufeff${POSITION_CSV.replaceAll('\n', '\r\n')}`],
  ['semicolons and decimal commas', POSITION_CSV.replaceAll(',', ';').replaceAll('.', ',')],
  ['a title and empty rows', `Take 3\n\n${POSITION_CSV},,,\n`],
  ['reordered and extra columns', 'Z,note,Y,X,Timestamp ms\n3,a,2,1,0\n3,b,2,1.125,20.5'],
])('gives the same frames for a file with %s', (_name, content) => {
  expect(replayCsv(content)).toEqual(replayCsv(POSITION_CSV))
})

it.each([
  ['timestampMs,x,y\n0,1,2', 'the header timestampMs,qx,qy,qz,qw or timestampMs,x,y,z'],
  ['timestampMs,x,y,z\n0,1,,3', 'Line 2: y must be a number, but is ""'],
  ['timestampMs,x,y,z\n20,1,2,3\n10,1,2,3', 'Line 3: timestampMs "10" is below the previous value'],
  ['timestampMs,qx,qy,qz,qw\n0,0,0,0,0', 'Line 2: qx, qy, qz and qw must form a unit quaternion'],
])('rejects %j and names the cause', (content, expectedMessage) => {
  expect(() => replayCsv(content)).toThrow(expectedMessage)
})
