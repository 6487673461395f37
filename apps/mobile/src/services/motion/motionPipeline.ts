import type { ArValues, MotionMode, SensorValues } from '@levare/shared/protocol'
import type { ArSample, AttitudeSample } from '../../device/motionSources'
import { createAttitudeChannel } from './attitudeChannel'
import { createFramePacer } from './framePacer'
import { createPositionChannel } from './positionChannel'

type PipelineSettings = { mode: MotionMode; sendRateHz: number; smoothing: number }

/** `sensor` and `ar` are valid only during the call: the next frame overwrites them. */
type FrameListener = (timestampMs: number, sensor?: SensorValues, ar?: ArValues) => void

export type MotionPipeline = ReturnType<typeof createMotionPipeline>

/** The synchronous path from a sample to a frame: attitude, origin, rate limit and smoothing. */
export function createMotionPipeline(initialSettings: PipelineSettings, onFrame: FrameListener) {
  const attitude = createAttitudeChannel()
  const position = createPositionChannel()
  let settings = initialSettings
  let claimFrame = createFramePacer(settings.sendRateHz)
  let lastFrameTimestampMs = 0

  function applySettings(newSettings: PipelineSettings) {
    if (newSettings.sendRateHz !== settings.sendRateHz) {
      claimFrame = createFramePacer(newSettings.sendRateHz)
    }
    settings = newSettings
  }

  function emitFrame(timestampMs: number) {
    const { mode, smoothing } = settings
    lastFrameTimestampMs = timestampMs
    onFrame(
      timestampMs,
      mode === 'ar' ? undefined : attitude.advanceFilter(smoothing),
      mode === 'sensor' ? undefined : position.advanceFilter(smoothing),
    )
  }

  function addAttitudeSample(sample: AttitudeSample) {
    if (!attitude.addSample(sample)) return
    if (settings.mode !== 'ar' && claimFrame(sample.timestampMs)) emitFrame(sample.timestampMs)
  }

  function addArSample(sample: ArSample) {
    position.addSample(sample)
    if (settings.mode === 'ar' && claimFrame(sample.timestampMs)) emitFrame(sample.timestampMs)
  }

  /** For a tracker that has stopped delivering. In AR mode no other frame would tell the host. */
  function endArTracking() {
    position.endTracking()
    if (settings.mode === 'ar') emitFrame(lastFrameTimestampMs)
  }

  function recenterOrigin() {
    attitude.recenterOrigin()
    position.recenterOrigin()
  }

  return {
    applySettings,
    addAttitudeSample,
    addArSample,
    endArTracking,
    recenterOrigin,
    resetAttitude: attitude.reset,
    resetPosition: position.reset,
  }
}
