import path from 'node:path'
import { readPairingDetails, startProcess } from '@levare/desktop/src/testing/processes'
import { createTemporaryDirectory } from '@levare/desktop/src/testing/temporaryDirectory'
import { createPairedApplication } from '@levare/dev/fakes/createPairedApplication'
import { waitForState } from '@levare/dev/fakes/waitForState'
import { buildJackLibrary } from './buildJackLibrary'

const SETUP_TIMEOUT_MS = 180_000
const SOUND_FONT = '/usr/share/sounds/sf2/TimGM6mb.sf2'
const EXPRESSION_CC = 11
const JACK_ENVIRONMENT = {
  JACK_DEFAULT_SERVER: `levare-${process.pid}`,
  JACK_NO_START_SERVER: '1',
  JACK_NO_AUDIO_RESERVATION: '1',
}

const directory = createTemporaryDirectory()
const processes = []
let phone

function startJackProcess(...command) {
  const jackProcess = startProcess(command, JACK_ENVIRONMENT)
  processes.push(jackProcess)
  return jackProcess
}

async function runTool(...command) {
  const result = await startProcess(command, JACK_ENVIRONMENT).exit
  if (result.exitCode !== 0) throw new Error(`${command.join(' ')} failed: ${result.stderr}`)
  return result
}

async function startSustainedOrgan() {
  const flags = '-m jack -a jack -r 48000 -R0 -C0 -g 1'.split(' ')
  const synth = startJackProcess('fluidsynth', ...flags, SOUND_FONT)
  synth.child.stdin.write('prog 0 16\nnoteon 0 60 100\nchannels\n')
  await synth.waitForOutput(/chan 15/)
}

async function measureLoudnessDb(rollDegrees, expectedCcValue) {
  phone.device.motionSensor.setPose({ roll: rollDegrees })
  await waitForState(phone.application.stores.performance, ({ ccValues }) =>
    ccValues.some(
      ({ cc, value }) => cc === EXPRESSION_CC && Math.abs(value - expectedCcValue) <= 1,
    ),
  )

  const recording = path.join(directory, 'recording.wav')
  await runTool('jack_rec', '-f', recording, '-d', '1', 'fluidsynth-midi:left')
  const { stderr } = await runTool('sox', recording, '-n', 'trim', '0.3', 'stats')
  return Number(/RMS lev dB\s+(\S+)/.exec(stderr)[1])
}

beforeAll(async () => {
  const libraryDirectory = buildJackLibrary(directory)
  // In synchronous mode a late client delays the cycle instead of losing its MIDI events.
  startJackProcess(...'jackd --no-realtime --sync -d dummy -r 48000 -p 1024'.split(' '))
  await runTool('jack_wait', '--wait', '--timeout', '20')
  await startSustainedOrgan()

  const entryPoint = path.join(__dirname, 'jackDesktop.ts')
  const desktop = startJackProcess(
    process.execPath,
    '--import',
    'tsx',
    entryPoint,
    libraryDirectory,
  )
  const { port, code } = await readPairingDetails(desktop)
  await runTool('jack_connect', 'RtMidi Output Client:Levare', 'fluidsynth-midi:midi_00')
  phone = await createPairedApplication({ port, getPairingCode: () => code })
}, SETUP_TIMEOUT_MS)

afterAll(async () => {
  phone?.application.dispose()
  for (const jackProcess of processes.toReversed()) await jackProcess.stop()
})

it('makes FluidSynth louder as the phone tilts to the right', async () => {
  phone.application.stores.motion.getState().startStreaming()

  const leftDb = await measureLoudnessDb(-22.5, 32)
  const flatDb = await measureLoudnessDb(0, 64)
  const rightDb = await measureLoudnessDb(45, 127)

  // In a SoundFont, each doubling of the expression value adds 12 dB.
  expect(Math.abs(flatDb - leftDb - 12)).toBeLessThan(2)
  expect(Math.abs(rightDb - flatDb - 12)).toBeLessThan(2)
})

it('shows a keyswitch on the MIDI input as the technique on the phone', async () => {
  // Repeats note 26 every 12,000 samples.
  startJackProcess('jack_midiseq', 'keyboard', '12000', '0', '26', '6000')
  let portList = ''
  while (!portList.includes('keyboard:out')) portList = (await runTool('jack_lsp')).stdout

  await runTool('jack_connect', 'keyboard:out', 'RtMidi Input Client:Levare')

  const { performance } = phone.application.stores
  expect(await waitForState(performance, ({ technique }) => technique !== '')).toMatchObject({
    articulationSet: 'Violins I',
    technique: 'Spiccato',
  })
})
