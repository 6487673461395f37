const PITCH_BEND_STATUS = 0xe0
const CENTER_DATA_BYTES = [0x00, 0x40]

/** Records the last pitch bend message of each channel. */
export function createPitchBendTracker() {
  const messagesByStatus = new Map<number, number[]>()

  function recordMessage(message: number[]) {
    const status = message[0] ?? 0
    if ((status & 0xf0) === PITCH_BEND_STATUS) messagesByStatus.set(status, message)
  }

  return {
    recordMessage,
    getLastMessages: () => [...messagesByStatus.values()],
    getCenterMessages: () =>
      [...messagesByStatus.keys()].map((status) => [status, ...CENTER_DATA_BYTES]),
  }
}
