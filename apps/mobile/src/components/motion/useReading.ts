import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState } from 'react'
import { useSharedValue, type SharedValue } from 'react-native-reanimated'
import { useAppStore } from '../../hooks/useApplication'
import type { MotionReading } from '../../stores/motionStore'

const CENTERED_READING: MotionReading = { pitch: 0, roll: 0, yaw: 0, x: 0, y: 0, z: 0 }
const TEXT_REFRESH_INTERVAL_MS = 100

/** Every reading, for animated styles. It causes no React render. */
export function useSharedReading(): SharedValue<MotionReading> {
  const subscribeToReadings = useAppStore('motion', (state) => state.subscribeToReadings)
  const sharedReading = useSharedValue(CENTERED_READING)

  useFocusEffect(
    useCallback(
      () => subscribeToReadings((reading) => sharedReading.set(reading)),
      [subscribeToReadings, sharedReading],
    ),
  )

  return sharedReading
}

/** The latest reading at a rate that stays legible as text. */
export function useSampledReading(): MotionReading {
  const subscribeToReadings = useAppStore('motion', (state) => state.subscribeToReadings)
  const [sampledReading, setSampledReading] = useState(CENTERED_READING)

  useFocusEffect(
    useCallback(() => {
      let pendingReading: MotionReading | null = null
      const unsubscribe = subscribeToReadings((reading) => {
        pendingReading = reading
      })
      const timer = setInterval(() => {
        if (pendingReading) setSampledReading(pendingReading)
        pendingReading = null
      }, TEXT_REFRESH_INTERVAL_MS)

      return () => {
        unsubscribe()
        clearInterval(timer)
      }
    }, [subscribeToReadings]),
  )

  return sampledReading
}
