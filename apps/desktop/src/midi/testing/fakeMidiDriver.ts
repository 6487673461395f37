import type { MidiDriver } from '../MidiDriver'

type FakeMidiSystem = {
  isAvailable: boolean
  canCreateVirtualPorts: boolean
  portNames: string[]
  /** Ports that are listed but cannot be opened. */
  busyPortNames: string[]
}

/** Tests change `system` to plug and unplug ports. */
export function createFakeMidiDriver(overrides: Partial<FakeMidiSystem> = {}) {
  const system: FakeMidiSystem = {
    isAvailable: true,
    canCreateVirtualPorts: true,
    portNames: ['Keystation 88', 'Loopback Port'],
    busyPortNames: [],
    ...overrides,
  }
  const sentMessages: { portName: string | null; message: number[] }[] = []
  const inputListeners = new Set<(message: number[]) => void>()

  function assertUsable(portName: string | null) {
    if (portName === null) return
    if (!system.portNames.includes(portName)) throw new Error(`Port ${portName} is missing`)
    if (system.busyPortNames.includes(portName)) throw new Error(`Port ${portName} is busy`)
  }

  const driver: MidiDriver = {
    canCreateVirtualPorts: system.canCreateVirtualPorts,
    listPorts() {
      if (!system.isAvailable) throw new Error('No MIDI system')
      return { outputs: system.portNames, inputs: system.portNames }
    },
    openOutput(portName) {
      assertUsable(portName)
      let isOpen = true
      return {
        send(message) {
          assertUsable(portName)
          if (isOpen) sentMessages.push({ portName, message })
        },
        close() {
          isOpen = false
        },
      }
    },
    openInput(portName, onMessage) {
      assertUsable(portName)
      inputListeners.add(onMessage)
      return { close: () => inputListeners.delete(onMessage) }
    },
  }

  function receiveMessage(message: number[]) {
    inputListeners.forEach((listener) => listener(message))
  }

  return { ...driver, system, sentMessages, receiveMessage }
}
