import { useTranslation } from 'react-i18next'
import { updatePreferences, useHostState, usePreferences } from '../../stores/consoleStore'
import { FieldError } from '../ui/FieldError'
import { SelectField } from '../ui/SelectField'

type Props = { direction: 'output' | 'input' }

export function MidiPortField({ direction }: Props) {
  const { t } = useTranslation()
  const midi = useHostState((state) => state.midi)
  const midiSettings = usePreferences().midi
  if (!midi.isAvailable) return <FieldError>{t('settings.noMidiTitle')}</FieldError>

  const settingName = `${direction}Port` as const
  const selectedName = midiSettings[settingName]
  const { status, portNames } = midi[direction]
  const defaultLabel = midi.canCreateVirtualPorts ? t('settings.virtualPort') : t('settings.noPort')
  // An unplugged port stays selected, and reopens when it returns.
  const names = [...new Set([null, ...portNames, selectedName])]
  const hasError = status === 'missing' || status === 'failed'

  return (
    <div className="flex flex-col gap-2">
      <SelectField
        label={t(`settings.${direction}`)}
        value={selectedName}
        options={names.map((name) => ({ value: name, label: name ?? defaultLabel }))}
        error={hasError ? t(`settings.portErrors.${status}`) : undefined}
        onChange={(name) => updatePreferences({ midi: { ...midiSettings, [settingName]: name } })}
      />
      <p className="type-detail text-textMuted">{t(`settings.${direction}Hint`)}</p>
    </div>
  )
}
