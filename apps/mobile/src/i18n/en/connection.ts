export const connection = {
  status: {
    connecting: 'Connecting',
    connected: 'Connected',
    reconnecting: 'Reconnecting',
    offline: 'Offline',
  },
  noHost: 'No host',
  hostWithLatency: '{{hostName}} · {{latencyMs, number}} ms',
  goToConnect: 'Go to Connect',
  updateRequiredTitle: 'Update required',
  problems: {
    reconnecting: '{{hostName}} isn’t answering.',
    offline: '{{hostName}} can’t be reached. Check the Wi-Fi and Levare Desktop.',
    differentHost:
      'Another computer now answers at the address of {{hostName}}. Your pairing is kept.',
    tokenRefused: '{{hostName}} no longer knows this device.',
    tokenUnreadable: 'This device couldn’t read its pairing with {{hostName}}.',
    updateRequired: '{{hostName}} runs a newer version. Update Levare on this device.',
  },
  pairAgain: 'Pair again',
}
