import type { AttitudeSample, MotionSensor } from '../../device/motionSources'
import { createServiceState } from '../serviceState'
import type { MotionPipeline } from './motionPipeline'
import { createSilenceWatchdog } from './silenceWatchdog'

// The same for every send rate: changing it needs a restart, which would lose the yaw origin.
const SENSOR_RATE_HZ = 100

export type SensorSourceState = { sensorStatus: 'off' | 'active' | 'silent' | 'unavailable' }

/** Runs the attitude sensor, feeds its samples to `pipeline` and reports its status. */
export function createSensorSource(motionSensor: MotionSensor, pipeline: MotionPipeline) {
  const state = createServiceState<SensorSourceState>({ sensorStatus: 'off' })
  const watchdog = createSilenceWatchdog(() => state.setState({ sensorStatus: 'silent' }))

  function handleSample(sample: AttitudeSample) {
    pipeline.addAttitudeSample(sample)
    watchdog.recordSample()
    if (state.getState().sensorStatus === 'silent') state.setState({ sensorStatus: 'active' })
  }

  function handleUnavailable() {
    watchdog.stop()
    if (isEnabled()) state.setState({ sensorStatus: 'unavailable' })
  }

  function isEnabled() {
    return state.getState().sensorStatus !== 'off'
  }

  function start() {
    if (isEnabled()) return
    pipeline.resetAttitude()
    watchdog.start()
    state.setState({ sensorStatus: 'active' })
    motionSensor.start(SENSOR_RATE_HZ, { onSample: handleSample, onUnavailable: handleUnavailable })
  }

  function stop() {
    if (!isEnabled()) return
    motionSensor.stop()
    watchdog.stop()
    state.setState({ sensorStatus: 'off' })
  }

  return { state, start, stop }
}
