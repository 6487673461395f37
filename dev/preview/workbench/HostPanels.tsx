import { PROTOCOL_VERSION } from '@levare/shared/protocol'
import { useEffect, useState } from 'react'
import { HOST_COMMAND_EVENT, type HostCommand, type HostSettings } from '../hostCommand'
import { CheckboxControl, Panel, SelectControl } from './controls'

const ARTICULATIONS = {
  Legato: { articulationSet: 'Violins I', technique: 'Legato con sordino' },
  Staccato: { articulationSet: 'Horns a4', technique: 'Staccato' },
  'Long names': {
    articulationSet: 'Chamber Strings, Violoncelli divisi (close mix)',
    technique: 'Tremolo sul ponticello into ordinario',
  },
  None: { articulationSet: '', technique: '' },
}

const SCENARIOS = {
  'One warning': 'default',
  'No warning': 'cleanPass',
  'Failing preflight': 'failingPreflight',
  'Tracks selected': 'selection',
  'Error in mid-run': 'runError',
  'Stalled round': 'stalledRound',
  'Stalled preflight': 'stalledPreflight',
  '2,000 tracks': 'largeTemplate',
  'Long names': 'longNames',
} as const

const INITIAL_SETTINGS: HostSettings = {
  isLinkCut: false,
  protocolVersion: PROTOCOL_VERSION,
  articulation: ARTICULATIONS.Legato,
  ccCount: 3,
  scenario: 'default',
  canOpenExportDirectory: true,
}

function sendCommand(command: HostCommand) {
  import.meta.hot?.send(HOST_COMMAND_EVENT, command)
}

export function HostPanels() {
  const [settings, setSettings] = useState(INITIAL_SETTINGS)
  const updateSettings = (changes: Partial<HostSettings>) =>
    setSettings({ ...settings, ...changes })

  useEffect(() => sendCommand({ type: 'configure', settings }), [settings])

  return (
    <>
      <Panel title="Host">
        <SelectControl
          label="Articulation"
          options={ARTICULATIONS}
          onChange={(articulation) => updateSettings({ articulation })}
        />
        <SelectControl
          label="Mapping"
          options={{ '3 CCs': 3, '16 CCs': 16, None: 0 }}
          onChange={(ccCount) => updateSettings({ ccCount })}
        />
        <SelectControl
          label="Version"
          options={{ Same: PROTOCOL_VERSION, Newer: PROTOCOL_VERSION + 1 }}
          onChange={(protocolVersion) => updateSettings({ protocolVersion })}
        />
        <CheckboxControl
          label="Connection is cut"
          onChange={(isLinkCut) => updateSettings({ isLinkCut })}
        />
        <div className="buttons">
          <button onClick={() => sendCommand({ type: 'restart' })}>Restart host</button>
          <button onClick={() => sendCommand({ type: 'revokeTokens' })}>Revoke pairing</button>
        </div>
      </Panel>
      <Panel title="Bounce">
        <SelectControl
          label="Next job"
          options={SCENARIOS}
          onChange={(scenario) => updateSettings({ scenario })}
        />
        <CheckboxControl
          label="Export folder opens"
          isInitiallyChecked
          onChange={(canOpenExportDirectory) => updateSettings({ canOpenExportDirectory })}
        />
        <div className="buttons">
          <button onClick={() => sendCommand({ type: 'startJobAtDesk' })}>
            Start a job at the desk
          </button>
        </div>
      </Panel>
    </>
  )
}
