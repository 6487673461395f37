import { useEffect, useState } from 'react'

const UPDATE_INTERVAL_MS = 1_000

/** Returns epoch milliseconds, updated every second. */
export function useCurrentTime(): number {
  const [timeMs, setTimeMs] = useState(Date.now)
  useEffect(() => {
    const timer = setInterval(() => setTimeMs(Date.now()), UPDATE_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [])
  return timeMs
}
