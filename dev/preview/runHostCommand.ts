import type { FakeHost } from '../fakehost/startFakeHost'
import type { HostCommand, HostSettings } from './hostCommand'

function configureHost(host: FakeHost, settings: HostSettings) {
  if (settings.isLinkCut) host.cutLink()
  else host.restoreLink()
  host.setProtocolVersion(settings.protocolVersion)
  host.setArticulation(settings.articulation)
  host.setCcCount(settings.ccCount)
  host.bounceEngine.setScenario(settings.scenario)
  host.bounceEngine.setCanOpenExportDirectory(settings.canOpenExportDirectory)
}

/** Starts a preflight without the phone, and continues into the real run if it passes. */
function startJobAtDesk({ bounceController }: FakeHost) {
  if (!bounceController.startPreflight('mainPresets').ok) return

  const unsubscribe = bounceController.subscribe(({ type, payload }) => {
    if (type !== 'bounce.state' || payload.phase === 'preflightRunning') return
    unsubscribe()
    if (payload.phase === 'preflightPassed')
      setImmediate(() => bounceController.startRun(payload.id))
  })
}

export function runHostCommand(host: FakeHost, command: HostCommand): void {
  switch (command.type) {
    case 'configure':
      return configureHost(host, command.settings)
    case 'revokeTokens':
      return host.revokeAllTokens()
    case 'restart':
      return void host.restart()
    case 'startJobAtDesk':
      return startJobAtDesk(host)
  }
}
