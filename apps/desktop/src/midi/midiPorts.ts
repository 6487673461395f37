import { z } from 'zod'
import type { MidiDriver } from './MidiDriver'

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

  return { connectPort, getPort: () => current?.port, close }
}

export function createMidiPorts(driver: MidiDriver, onMessage: (message: number[]) => void) {
  const { canCreateVirtualPorts } = driver
  const output = createPortConnection(driver.openOutput, canCreateVirtualPorts)
  const input = createPortConnection(
    (portName) => driver.openInput(portName, onMessage),
    canCreateVirtualPorts,
  )
  let state: MidiState = { isAvailable: false }

  function close() {
    output.close()
    input.close()
    state = { isAvailable: false }
  }

  /** Lists the system's ports again and opens the selected ones that are present. */
  function connectPorts({ outputPort, inputPort }: MidiSettings) {
    try {
      const { outputs, inputs } = driver.listPorts()
      state = {
        isAvailable: true,
        canCreateVirtualPorts,
        output: output.connectPort(outputPort, outputs),
        input: input.connectPort(inputPort, inputs),
      }
    } catch {
      close()
    }
  }

  function send(message: number[]) {
    try {
      output.getPort()?.send(message)
    } catch {
      // The next `connectPorts` reopens the port or reports it as missing.
      output.close()
    }
  }

  return { getState: () => state, connectPorts, send, close }
}
