import { PAIRING_CODE_LENGTH } from '@levare/shared/protocol'

/** Returns the first six digits of `text`, so that a pasted `123 456` or `123-456` is valid. */
export function normalizePairingCode(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '').slice(0, PAIRING_CODE_LENGTH)
}
