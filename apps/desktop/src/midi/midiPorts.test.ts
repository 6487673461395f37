import { createMidiPorts } from './midiPorts'
import { createFakeMidiDriver } from './testing/fakeMidiDriver'

const MESSAGE = [0xb0, 1, 64]
const PITCH_BEND_UP = [0xe2, 0x7f, 0x7f]
const PITCH_BEND_CENTER = [0xe2, 0x00, 0x40]
const VIRTUAL_PORTS = { outputPort: null, inputPort: null }
const LOOPBACK_OUTPUT = { outputPort: 'Loopback Port', inputPort: null }

function createFixture(settings, system = {}) {
  const driver = createFakeMidiDriver(system)
  const openOutput = jest.spyOn(driver, 'openOutput')
  const onMessage = jest.fn()
  const ports = createMidiPorts(driver, onMessage)
  ports.connectPorts(settings)
  return { driver, ports, openOutput, onMessage }
}

it('sends to the virtual port when no port is chosen', () => {
  const { driver, ports } = createFixture(VIRTUAL_PORTS)

  ports.send(MESSAGE)

  expect(driver.sentMessages).toEqual([{ portName: null, message: MESSAGE }])
})

it('keeps an open port open across scans, so the DAW stays connected', () => {
  const { ports, openOutput } = createFixture(VIRTUAL_PORTS)

  ports.connectPorts(VIRTUAL_PORTS)

  expect(openOutput).toHaveBeenCalledTimes(1)
})

it('closes the previous input when another is chosen', () => {
  const { driver, ports, onMessage } = createFixture(VIRTUAL_PORTS)

  ports.connectPorts({ outputPort: null, inputPort: 'Keystation 88' })
  driver.receiveMessage(MESSAGE)

  expect(onMessage).toHaveBeenCalledTimes(1)
})

it.each([
  ['notSelected', VIRTUAL_PORTS, { canCreateVirtualPorts: false }],
  ['missing', LOOPBACK_OUTPUT, { portNames: [] }],
  ['failed', LOOPBACK_OUTPUT, { busyPortNames: ['Loopback Port'] }],
])('reports the output status %s', (status, settings, system) => {
  const { ports } = createFixture(settings, system)

  expect(ports.getState()).toMatchObject({ output: { status } })
})

it('reports a missing MIDI system', () => {
  const { ports } = createFixture(VIRTUAL_PORTS, { isAvailable: false })

  expect(ports.getState()).toEqual({ isAvailable: false })
})

it('does not throw when the output is unplugged between scans', () => {
  const { driver, ports } = createFixture(LOOPBACK_OUTPUT)

  driver.system.portNames = []

  expect(() => ports.send(MESSAGE)).not.toThrow()
})

it('opens the chosen output once it is plugged in', () => {
  const { driver, ports } = createFixture(LOOPBACK_OUTPUT, { portNames: [] })

  driver.system.portNames = ['Loopback Port']
  ports.connectPorts(LOOPBACK_OUTPUT)
  ports.send(MESSAGE)

  expect(driver.sentMessages).toEqual([{ portName: 'Loopback Port', message: MESSAGE }])
})

it('keeps its ports open when one scan fails', () => {
  const { driver, ports } = createFixture(VIRTUAL_PORTS)

  driver.system.isAvailable = false
  ports.connectPorts(VIRTUAL_PORTS)
  ports.send(MESSAGE)

  expect(driver.sentMessages).toEqual([{ portName: null, message: MESSAGE }])
})

it('centers pitch bend on the previous output when another is chosen', () => {
  const { driver, ports } = createFixture(VIRTUAL_PORTS)
  ports.send(PITCH_BEND_UP)

  ports.connectPorts(LOOPBACK_OUTPUT)

  expect(driver.sentMessages).toContainEqual({ portName: null, message: PITCH_BEND_CENTER })
})

it('sends a reconnected output the pitch bend that it missed', () => {
  const { driver, ports } = createFixture(LOOPBACK_OUTPUT)
  ports.send(PITCH_BEND_UP)
  driver.system.portNames = []
  ports.send(PITCH_BEND_CENTER)

  driver.system.portNames = ['Loopback Port']
  ports.connectPorts(LOOPBACK_OUTPUT)

  expect(driver.sentMessages.at(-1).message).toEqual(PITCH_BEND_CENTER)
})
