import { useAppStore } from '../../hooks/useApplication'

/** The style of a meter whose source delivers no values. */
export const INACTIVE_METER_STYLE = { opacity: 0.3 }

export function useLiveSources() {
  const hasAttitude = useAppStore('motion', (state) => state.sensorStatus === 'active')
  const hasPosition = useAppStore(
    'motion',
    ({ arStatus }) => arStatus === 'tracking' || arStatus === 'lost',
  )
  return { hasAttitude, hasPosition }
}
