import { z } from 'zod'
import type { MidiDriver } from './MidiDriver'
import { createPitchBendTracker } from './pitchBendTracker'

/** A port name of `null` selects the virtual port. */
export const midiSettingsSchema = z.object({
  outputPort: z.string().nullable(),
  inputPort: z.string().nullable(),
})

type MidiSettings = z.infer<typeof midiSettingsSchema>
type PortStatus = 'open' | 'notSelected' | 'missing' | 'failed'
type PortState = { status: PortStatus; portNames: string[] }

export type MidiState =
  | { isAvailable: false }
  | { isAvailable: true; canCreateVirtualPorts: boolean; output: PortState; input: PortState }

/** Holds at most one open port, and reopens it only when its name or presence changes. */
function createPortConnection<Port extends { close: () => void }>(
  openPort: (portName: string | null) => Port,
  canCreateVirtualPorts: boolean,
) {
  let current: { name: string | null; port: Port } | undefined

  function close() {
    current?.port.close()
    current = undefined
  }

  function connectPort(name: string | null, portNames: string[]): PortState {
    const isPresent = name === null ? canCreateVirtualPorts : portNames.includes(name)
    if (!isPresent || current?.name !== name) close()
    if (!isPresent) return { status: name === null ? 'notSelected' : 'missing', portNames }

    try {
      current ??= { name, port: openPort(name) }
      return { status: 'open', portNames }
    } catch {
      return { status: 'failed', portNames }
    }
  }

  return { connectPort, getName: () => current?.name, getPort: () => current?.port, close }
}

export function createMidiPorts(driver: MidiDriver, onMessage: (message: number[]) => void) {
  const { canCreateVirtualPorts } = driver
  const output = createPortConnection(driver.openOutput, canCreateVirtualPorts)
  const input = createPortConnection(
    (portName) => driver.openInput(portName, onMessage),
    canCreateVirtualPorts,
  )
  const pitchBendTracker = createPitchBendTracker()
  let state: MidiState = { isAvailable: false }

  function close() {
    output.close()
    input.close()
    state = { isAvailable: false }
  }

  function listPorts() {
    try {
      return driver.listPorts()
    } catch {
      return undefined
    }
  }

  /** Opens the selected ports that are present. If the ports cannot be listed, nothing changes. */
  function connectPorts({ outputPort, inputPort }: MidiSettings) {
    const portNames = listPorts()
    if (!portNames) return { hasOutputChanged: false }

    // An instrument stays out of tune if its port is deselected or unplugged during a pitch bend.
    const previousPort = output.getPort()
    if (outputPort !== output.getName()) pitchBendTracker.getCenterMessages().forEach(writeMessage)
    state = {
      isAvailable: true,
      canCreateVirtualPorts,
      output: output.connectPort(outputPort, portNames.outputs),
      input: input.connectPort(inputPort, portNames.inputs),
    }
    const hasOutputChanged = output.getPort() !== previousPort
    if (hasOutputChanged) pitchBendTracker.getLastMessages().forEach(writeMessage)
    return { hasOutputChanged }
  }

  function writeMessage(message: number[]) {
    try {
      output.getPort()?.send(message)
    } catch {
      // The next `connectPorts` reopens the port or reports it as missing.
      output.close()
    }
  }

  function send(message: number[]) {
    writeMessage(message)
    pitchBendTracker.recordMessage(message)
  }

  return { getState: () => state, connectPorts, send, close }
}
