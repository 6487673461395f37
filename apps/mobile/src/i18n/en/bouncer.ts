export const bouncer = {
  noHost: {
    title: 'Bounce from any room.',
    message: 'Pair with your desktop to check a project, export its stems and follow every round.',
  },
  kindsLabel: 'What you can bounce',
  exportDirectory: {
    open: 'Open export folder on Mac',
    opened: 'Opened on the Mac.',
    failed: 'The Mac couldn’t open it. Check the export folder in Levare Desktop.',
  },
  requestErrors: {
    busy: 'A bounce is already running on the Mac',
    invalidPhase: 'The job changed on the Mac in the meantime. Check it and try again.',
    noReply: 'The Mac didn’t answer. Try again.',
    refused: 'The Mac refused the request. Try again.',
  },
  notificationsOff: 'Notifications are off, so you won’t hear when a bounce ends.',
  enableNotifications: 'Turn on',
}
