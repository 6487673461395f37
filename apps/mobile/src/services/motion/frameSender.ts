import type {
  ArValues,
  InvertHints,
  MotionMode,
  PhoneMessage,
  SensorValues,
} from '@levare/shared/protocol'
import { shallow } from 'zustand/vanilla/shallow'

type ControlValues = { mode: MotionMode; isStreaming: boolean; invert: InvertHints }

function areControlValuesEqual(first: ControlValues, second: ControlValues): boolean {
  return (
    first.mode === second.mode &&
    first.isStreaming === second.isStreaming &&
    shallow(first.invert, second.invert)
  )
}

/** Numbers and sends the `motion` frames of one connection. */
export function createFrameSender(sendMessage: (message: PhoneMessage) => void) {
  let control: ControlValues | null = null
  let nextSeq = 0
  let latestTimestampMs = 0

  /** Sends a control frame if `values` differ from those that the host has. */
  function sendControlValues(values: ControlValues) {
    if (control && areControlValuesEqual(control, values)) return
    control = values
    sendMessage({ type: 'motion', payload: { seq: nextSeq++, t: latestTimestampMs, ...values } })
  }

  /** Sends a data frame if the last control frame announced streaming. */
  function sendData(timestampMs: number, sensor?: SensorValues, ar?: ArValues) {
    latestTimestampMs = Math.max(latestTimestampMs, Math.floor(timestampMs))
    if (!control?.isStreaming) return
    sendMessage({
      type: 'motion',
      payload: { seq: nextSeq++, t: latestTimestampMs, mode: control.mode, sensor, ar },
    })
  }

  function reset() {
    control = null
    nextSeq = 0
  }

  return { sendControlValues, sendData, reset }
}
