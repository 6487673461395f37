export function smoothValue(previous: number, raw: number, smoothing: number): number {
  return smoothing * previous + (1 - smoothing) * raw
}
