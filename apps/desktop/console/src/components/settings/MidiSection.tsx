import { Cable, RefreshCw } from 'lucide-react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { hostApi, trackRequest, useHostState } from '../../stores/consoleStore'
import { Button } from '../ui/Button'
import { EmptyState } from '../ui/EmptyState'
import { FieldError } from '../ui/FieldError'
import { Notice } from '../ui/Notice'
import { Section } from '../ui/Section'
import { MidiPortField } from './MidiPortField'

function MissingMidiSystem() {
  const { t } = useTranslation()
  const [hasChecked, setHasChecked] = useState(false)

  function rescanPorts() {
    setHasChecked(false)
    trackRequest(hostApi.connectMidiPorts.mutate().then(() => setHasChecked(true)))
  }

  return (
    <EmptyState title={t('settings.noMidiTitle')} description={t('settings.noMidiDescription')}>
      <code className="command type-mono mb-2">sudo modprobe snd-seq</code>
      <Button variant="primary" icon={RefreshCw} onClick={rescanPorts}>
        {t('settings.checkAgain')}
      </Button>
      {hasChecked && <FieldError>{t('settings.stillNoMidi')}</FieldError>}
    </EmptyState>
  )
}

export function MidiSection() {
  const { t } = useTranslation()
  const midi = useHostState((state) => state.midi)
  if (!midi.isAvailable) return <MissingMidiSystem />

  return (
    <Section title="MIDI">
      {midi.output.status === 'notSelected' && (
        <Notice icon={Cable}>{t('settings.loopbackPort')}</Notice>
      )}
      <div className="panel *:p-4">
        <MidiPortField direction="output" />
        <MidiPortField direction="input" />
      </div>
    </Section>
  )
}
