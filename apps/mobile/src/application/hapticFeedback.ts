import type { DeviceServices, HapticEffect } from '../device/DeviceServices'
import type { Services } from '../services/createServices'
import { isStreamingStarted } from '../services/motion/streamingControl'

/** Plays a haptic for each change that a performer must notice without looking at the phone. */
export function startHapticFeedback({ haptics, appState }: DeviceServices, services: Services) {
  const { streaming, motionEngine, pairing } = services

  function playEffect(effect: HapticEffect) {
    if (appState.isForeground()) haptics.play(effect)
  }

  streaming.state.subscribe((current, previous) => {
    const isStarted = isStreamingStarted(current.streamingStatus)
    if (isStarted !== isStreamingStarted(previous.streamingStatus)) {
      playEffect(isStarted ? 'start' : 'stop')
    } else if (current.isHeld !== previous.isHeld) {
      playEffect('tick')
    }
  })

  motionEngine.events.on('recentered', () => playEffect('tick'))

  motionEngine.arState.subscribe(({ arStatus }, previous) => {
    if (previous.arStatus === 'tracking' && arStatus !== 'off') playEffect('warning')
  })

  motionEngine.sensorState.subscribe(({ sensorStatus }) => {
    if (sensorStatus === 'silent') playEffect('warning')
  })

  pairing.state.subscribe(
    ({ step }) => step.name,
    (stepName, previousStepName) => {
      const isRejected = ['codeEntry', 'locked', 'failed'].includes(stepName)
      if (stepName === 'paired') playEffect('success')
      if (previousStepName === 'checking' && isRejected) playEffect('error')
    },
  )

  // Only while streaming, since the connection is also lost whenever the app has been suspended.
  streaming.state.subscribe(
    ({ streamingStatus }) => streamingStatus,
    (status, previousStatus) => {
      if (previousStatus === 'streaming' && status === 'waiting') playEffect('error')
    },
  )
}
