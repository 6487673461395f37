import type * as RtMidi from '@julusian/midi/lazy'
import type { MidiDriver } from './MidiDriver'

const VIRTUAL_PORT_NAME = 'Levare'

/** ALSA appends ` client:port` to a name, and assigns other numbers after a replug or reboot. */
function removeAlsaAddress(portName: string): string {
  return portName.replace(/ \d+:\d+$/, '')
}

export function createRtMidiDriver(
  { Input, Output }: Pick<typeof RtMidi, 'Input' | 'Output'>,
  platform: NodeJS.Platform,
): MidiDriver {
  const canCreateVirtualPorts = platform !== 'win32'

  function isOwnPort(portName: string) {
    return canCreateVirtualPorts && portName.split(':').at(-1) === VIRTUAL_PORT_NAME
  }

  function listSelectablePorts(systemNames: string[]) {
    return [...new Set(systemNames.map(removeAlsaAddress))].filter((name) => !isOwnPort(name))
  }

  function openPort(
    port: RtMidi.Input | RtMidi.Output,
    name: string | null,
    systemNames: string[],
  ) {
    try {
      if (name === null) port.openVirtualPort(VIRTUAL_PORT_NAME)
      else port.openPort(systemNames.map(removeAlsaAddress).indexOf(name))
    } catch (error) {
      port.destroy()
      throw error
    }
  }

  return {
    canCreateVirtualPorts,
    listPorts: () => ({
      outputs: listSelectablePorts(Output.getPortNames()),
      inputs: listSelectablePorts(Input.getPortNames()),
    }),
    openOutput(portName) {
      const output = new Output()
      openPort(output, portName, Output.getPortNames())
      return { send: (message) => output.sendMessage(message), close: () => output.destroy() }
    },
    openInput(portName, onMessage) {
      const input = new Input()
      input.on('message', (_deltaTime, message) => onMessage(message))
      openPort(input, portName, Input.getPortNames())
      return { close: () => input.destroy() }
    },
  }
}
