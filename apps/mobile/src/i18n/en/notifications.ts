export const notifications = {
  stage: { preflight: 'Preflight', run: 'Real run' },
  started: { preflight: 'Preflight started', run: 'Real run started' },
  running: { preflight: 'Preflight in progress', run: 'Real run in progress' },
  roundCompleted: 'Round {{round}} of {{roundCount}} finished',
  roundsCompleted: 'Rounds {{firstRound}}–{{lastRound}} of {{roundCount}} finished',
  outcome: {
    preflightPassed: { title: 'Preflight passed', body: 'You can start the real run.' },
    preflightFailed: { title: 'Preflight failed', body: 'Open Levare to see what needs fixing.' },
    completed: { title: 'Bounce complete', body: 'Your files are in the export folder.' },
    cancelled: { title: 'Bounce cancelled', body: 'Run a new preflight to start again.' },
    error: { title: 'Bounce failed', body: 'Check Levare Desktop, then run a new preflight.' },
    interrupted: {
      title: 'Bounce interrupted',
      body: 'Levare Desktop was restarted. Run a new preflight to start again.',
    },
  },
  connectionLost: {
    title: 'Connection lost',
    body: 'The bounce may still be running on the Mac. Check your Wi-Fi and Levare Desktop.',
  },
  estimate: {
    title: 'Check on your bounce',
    body: 'Estimated finish: {{time}}. Open Levare to see the actual progress.',
    bodyWithoutTime: 'Updates paused in the background. Open Levare to see the progress.',
  },
}
