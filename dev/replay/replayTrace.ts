import { createFrameSender } from '@levare/mobile/src/services/motion/frameSender'
import { createMotionPipeline } from '@levare/mobile/src/services/motion/motionPipeline'
import { isControlFrame, type MotionFrame } from '@levare/shared/protocol'
import type { Trace } from './parseTrace'

type Settings = { sendRateHz: number; smoothing: number }

/** Returns the data frames that the app sends for `trace`. */
export function replayTrace(trace: Trace, settings: Settings): MotionFrame[] {
  const frames: MotionFrame[] = []
  const frameSender = createFrameSender(({ type, payload }) => {
    // The pipeline reuses its value objects.
    if (type === 'motion' && !isControlFrame(payload)) frames.push(structuredClone(payload))
  })
  const pipeline = createMotionPipeline({ ...settings, mode: trace.mode }, frameSender.sendData)

  frameSender.sendControlValues({
    mode: trace.mode,
    isStreaming: true,
    invert: { pitch: false, roll: false, yaw: false },
  })
  if (trace.mode === 'sensor') trace.samples.forEach(pipeline.addAttitudeSample)
  else trace.samples.forEach(pipeline.addArSample)
  return frames
}
