import type { ArValues, SensorValues } from '@levare/shared/protocol'
import { EventEmitter } from 'eventemitter3'
import type { ArTracker, MotionSensor } from '../../device/motionSources'
import type { HostConnection } from '../connection/hostConnection'
import type { PreferencesDocument } from '../storage/preferencesDocument'
import { createArSource } from './arSource'
import { createFrameSender } from './frameSender'
import type { ModeSelector } from './modeSelector'
import { createMotionPipeline } from './motionPipeline'
import { createSensorSource } from './sensorSource'
import { isStreamingStarted, type StreamingControl } from './streamingControl'

/** The values of one frame. An axis that the mode does not measure is 0. */
export type MotionReading = Record<'pitch' | 'roll' | 'yaw' | 'x' | 'y' | 'z', number>

type Dependencies = {
  motionSensor: MotionSensor
  arTracker: ArTracker
  connection: HostConnection
  preferences: PreferencesDocument
  modeSelector: ModeSelector
  streaming: StreamingControl
}

/** Runs the sources that are needed, and passes their frames to the host and the meters. */
export function createMotionEngine(dependencies: Dependencies) {
  const { motionSensor, arTracker, connection, preferences, modeSelector, streaming } = dependencies
  const events = new EventEmitter<{ reading: [MotionReading]; recentered: [] }>()
  const frameSender = createFrameSender(connection.sendMessage)
  const pipeline = createMotionPipeline(getSettings(), handleFrame)
  const sensorSource = createSensorSource(motionSensor, pipeline)
  const arSource = createArSource(arTracker, pipeline)
  let isSuspended = true

  function getSettings() {
    return { ...preferences.getValue(), mode: modeSelector.state.getState().activeMode }
  }

  function handleFrame(timestampMs: number, sensor?: SensorValues, ar?: ArValues) {
    frameSender.sendData(timestampMs, sensor, ar)
    if (!hasReadingListener()) return
    events.emit('reading', {
      pitch: sensor?.pitch ?? 0,
      roll: sensor?.roll ?? 0,
      yaw: sensor?.yaw ?? 0,
      x: ar?.x ?? 0,
      y: ar?.y ?? 0,
      z: ar?.z ?? 0,
    })
  }

  function hasReadingListener() {
    return events.listenerCount('reading') > 0
  }

  function updateControlValues() {
    if (connection.state.getState().status !== 'connected') return frameSender.reset()

    const { mode, holdToSend, invertPitch, invertRoll, invertYaw } = getSettings()
    const { streamingStatus, isHeld } = streaming.state.getState()
    frameSender.sendControlValues({
      mode,
      isStreaming: isStreamingStarted(streamingStatus) && (isHeld || !holdToSend),
      invert: { pitch: invertPitch, roll: invertRoll, yaw: invertYaw },
    })
  }

  function updateSources() {
    const { mode } = getSettings()
    const isStarted = isStreamingStarted(streaming.state.getState().streamingStatus)
    const isMotionNeeded = !isSuspended && (isStarted || hasReadingListener())

    if (isMotionNeeded && mode !== 'ar') sensorSource.start()
    else sensorSource.stop()
    if (isMotionNeeded && mode !== 'sensor') arSource.start()
    else arSource.stop()
  }

  function applyChanges() {
    pipeline.applySettings(getSettings())
    updateControlValues()
    updateSources()
  }

  /** The sources run while a listener exists, streaming or not. */
  function subscribeToReadings(listener: (reading: MotionReading) => void) {
    events.on('reading', listener)
    updateSources()
    return () => {
      events.off('reading', listener)
      updateSources()
    }
  }

  function recenterOrigin() {
    pipeline.recenterOrigin()
    events.emit('recentered')
  }

  /** Leaves a working source running, since a restart resets its origin. */
  function restartSources() {
    if (sensorSource.state.getState().sensorStatus !== 'active') sensorSource.stop()
    if (arSource.state.getState().arStatus !== 'tracking') arSource.stop()
    updateSources()
  }

  /** While suspended, the sensor and the camera are off. */
  function setSuspended(value: boolean) {
    isSuspended = value
    updateSources()
  }

  preferences.state.subscribe(({ value }) => value, applyChanges)
  modeSelector.state.subscribe(({ activeMode }) => activeMode, applyChanges)
  connection.state.subscribe(({ status }) => status, applyChanges)
  streaming.state.subscribe(applyChanges)

  return {
    events,
    sensorState: sensorSource.state,
    arState: arSource.state,
    subscribeToReadings,
    recenterOrigin,
    restartSources,
    setSuspended,
  }
}
