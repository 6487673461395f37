import { randomInt } from 'node:crypto'
import { PAIRING_CODE_LENGTH } from '@levare/shared/protocol'

export function generatePairingCode(): string {
  return String(randomInt(10 ** PAIRING_CODE_LENGTH)).padStart(PAIRING_CODE_LENGTH, '0')
}
