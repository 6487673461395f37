export const bouncer = {
  noHost: {
    title: 'Bounce from any room.',
    message: 'Pair with your desktop to check a project, export its stems and follow every round.',
  },
  noOutputs: 'File names appear here after the preflight.',
  runsWithoutPhone: 'A lost connection doesn’t stop a bounce.',
  kindsLabel: 'What you can bounce',
  exportDirectory: {
    open: 'Open export folder on Mac',
    opened: 'Opened on the Mac.',
    failed: 'Levare Desktop couldn’t open it. Check the export folder there.',
  },
  requestErrors: {
    busy: 'A bounce is already running on the Mac',
    invalidPhase: 'The job changed in the meantime. Check it and try again.',
    noReply: 'Levare Desktop didn’t answer. Try again.',
    refused: 'Levare Desktop refused the request. Try again.',
  },
  notificationsOff: 'Notifications are off, so you won’t hear when a bounce ends.',
  enableNotifications: 'Turn on',
}
