export type MidiOutput = {
  /** Sends one complete MIDI message. It is called on the motion path and must not throw. */
  send: (bytes: number[]) => void
}
