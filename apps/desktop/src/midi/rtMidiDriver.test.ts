import { createRtMidiDriver } from './rtMidiDriver'

function createFixture(platform, portNames) {
  const openPort = jest.fn()
  class Port {
    static getPortNames = () => portNames
    openPort = openPort
  }
  return { driver: createRtMidiDriver({ Input: Port, Output: Port }, platform), openPort }
}

it.each([
  ['darwin', 'Levare'],
  ['linux', 'RtMidi Output Client:Levare 128:0'],
])('does not offer its own virtual port on %s', (platform, ownPortName) => {
  const { driver } = createFixture(platform, [ownPortName, 'Keystation 88'])

  expect(driver.listPorts().inputs).toEqual(['Keystation 88'])
})

it('offers a loopback port named Levare on Windows', () => {
  const { driver } = createFixture('win32', ['Levare'])

  expect(driver.listPorts().outputs).toEqual(['Levare'])
})

it('finds an ALSA port whatever its client number is', () => {
  const { driver, openPort } = createFixture('linux', ['Through:Port 14:0', 'Synth:MIDI 1 28:0'])

  driver.openOutput('Synth:MIDI 1')

  expect(openPort).toHaveBeenCalledWith(1)
})
