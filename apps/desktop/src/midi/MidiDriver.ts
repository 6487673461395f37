type MidiOutputPort = { send: (message: number[]) => void; close: () => void }
type MidiInputPort = { close: () => void }

/** The operating system's MIDI ports. A `portName` of `null` creates the virtual port. */
export type MidiDriver = {
  canCreateVirtualPorts: boolean
  /** Throws when the computer has no MIDI system. */
  listPorts: () => { outputs: string[]; inputs: string[] }
  openOutput: (portName: string | null) => MidiOutputPort
  openInput: (portName: string | null, onMessage: (message: number[]) => void) => MidiInputPort
}
