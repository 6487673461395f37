export const pairing = {
  overline: 'Pair with',
  connecting: 'Connecting…',
  instruction: 'Type the 6-digit code shown on your desktop.',
  codeLabel: 'Pairing code',
  checking: 'Checking the code…',
  wrongCode_one: 'That code didn’t match. {{count}} try left.',
  wrongCode_other: 'That code didn’t match. {{count}} tries left.',
  lockReason: 'Too many wrong codes.',
  lockCountdown: 'Try again in {{seconds}} s',
  paired: 'Paired. Ready when you are.',
  failures: {
    unreachable:
      'Nothing answers at this address. Check that Levare Desktop is running and on the same Wi-Fi.',
    connectionLost: 'The connection was lost before pairing finished.',
    disabled:
      'Pairing is switched off after too many wrong codes. Turn it back on in Levare Desktop.',
    updateRequired:
      'Update required. This desktop runs a newer version, so update Levare on this device.',
    saveFailed: 'The pairing couldn’t be stored securely on this device.',
  },
  manual: {
    instruction: 'Levare Desktop shows its address and port beside the pairing code.',
    address: 'IP address or name',
    port: 'Port',
    submit: 'Continue',
    addressErrors: {
      empty: 'Enter the address of your desktop.',
      malformed: 'Enter a complete address, such as 192.168.1.20 or Studio-Mac.local.',
      notLocal: 'That is a public address. Levare only connects within your local network.',
    },
    portErrors: {
      malformed: 'The port is a number, such as 9473.',
      outOfRange: 'The port must be between 1 and 65535.',
    },
  },
}
