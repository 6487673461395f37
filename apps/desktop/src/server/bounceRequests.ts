import type { HostPayload, PhoneMessage } from '@levare/shared/protocol'
import type { BounceController } from '../bounce/bounceController'

export type BounceRequest = Extract<PhoneMessage, { type: `bounce.${string}` | `host.${string}` }>

export async function executeBounceRequest(
  controller: BounceController,
  { type, payload }: BounceRequest,
): Promise<HostPayload<BounceRequest['type']>> {
  switch (type) {
    case 'bounce.start':
      return controller.startPreflight(payload.kind)
    case 'bounce.run':
      return controller.startRun(payload.id)
    case 'bounce.cancel':
      return controller.cancelJob(payload.id)
    case 'host.openExportFolder':
      return controller.openExportDirectory()
  }
}
