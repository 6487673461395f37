import { isControlFrame, type MotionFrame, type MotionMode } from '@levare/shared/protocol'
import type { Preset } from './mapping'
import type { MotionMapper } from './motionMapper'
import type { InvertedAxes } from './transferFunction'

const FRAME_TIMEOUT_MS = 2_000

/** The frames of one authenticated connection. */
export type MotionStream = {
  deviceName: string
  handleFrame: (frame: MotionFrame) => void
  /** Resets the outputs if this stream has control. The next data frame starts it again. */
  stop: () => void
}

/** Copies only for Combo, since a copy adds measurably to a frame's latency. */
function getInputs({ sensor, ar }: MotionFrame) {
  return sensor && ar ? { ...sensor, ...ar } : (sensor ?? ar ?? {})
}

/** Gives `mapper` to the stream that started or resumed last. */
export function createControlArbiter(mapper: MotionMapper) {
  /** In order of their start, so the last one has control. */
  let startedStreams: MotionStream[] = []
  let isRampPending = false

  function createStream(deviceName: string): MotionStream {
    const stream = { deviceName, handleFrame, stop }
    let mode: MotionMode | undefined
    let invertedAxes: InvertedAxes = {}
    let frameTimer: NodeJS.Timeout | undefined

    const hasControl = () => startedStreams.at(-1) === stream

    function resetOutputs() {
      mapper.resetOutputs()
      isRampPending = true
    }

    function start() {
      startedStreams.push(stream)
      frameTimer = setTimeout(stop, FRAME_TIMEOUT_MS)
      isRampPending = true
    }

    function stop() {
      if (hasControl()) resetOutputs()
      startedStreams = startedStreams.filter((other) => other !== stream)
      clearTimeout(frameTimer)
    }

    function handleControlFrame(frame: MotionFrame) {
      invertedAxes = frame.invert ?? invertedAxes
      if (frame.isStreaming === false) stop()
      // During streaming, a control frame changes the mode or an invert hint.
      if (hasControl()) isRampPending = true
      if (hasControl() || startedStreams.length === 0) mapper.setMode(frame.mode)
    }

    function handleDataFrame(frame: MotionFrame) {
      if (!startedStreams.includes(stream)) start()
      if (hasControl()) {
        mapper.setMode(frame.mode)
        if (isRampPending) mapper.startRamp()
        isRampPending = false
        mapper.applyInputs(getInputs(frame), invertedAxes)
      }
      frameTimer?.refresh()
    }

    function handleFrame(frame: MotionFrame) {
      if (frame.mode !== mode && hasControl()) resetOutputs()
      mode = frame.mode
      if (isControlFrame(frame)) handleControlFrame(frame)
      else handleDataFrame(frame)
    }

    return stream
  }

  return {
    createStream,
    /** Outputs ramp to the new preset's levels at the next frame. */
    setPreset: (preset: Preset) => {
      mapper.setPreset(preset)
      isRampPending = true
    },
    getControllingDeviceName: () => startedStreams.at(-1)?.deviceName ?? null,
  }
}
