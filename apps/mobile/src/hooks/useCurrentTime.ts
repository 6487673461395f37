import { useEffect, useState } from 'react'

/** The epoch time in milliseconds, refreshed every `intervalMs`. */
export function useCurrentTime(intervalMs: number): number {
  const [currentTimeMs, setCurrentTimeMs] = useState(() => Date.now())

  useEffect(() => {
    const timer = setInterval(() => setCurrentTimeMs(Date.now()), intervalMs)
    return () => clearInterval(timer)
  }, [intervalMs])

  return currentTimeMs
}
