import { z } from 'zod'

export const pairedDeviceSchema = z.object({
  id: z.string().min(1),
  name: z.string(),
  /** The token's SHA-256 digest in hex. The token itself is never stored. */
  tokenHash: z.string().min(1),
  pairedAt: z.iso.datetime(),
})

export type PairedDevice = z.infer<typeof pairedDeviceSchema>

export type PairedDeviceStorage = {
  getDevices: () => PairedDevice[]
  /** `getDevices` returns `devices` at once. The storage persists them and reports its own errors. */
  setDevices: (devices: PairedDevice[]) => void
}
