import type { Trigger } from '@levare/desktop/src/articulation/articulationSet'
import { MAX_MIDI_VALUE } from '@levare/shared/protocol'
import { useTranslation } from 'react-i18next'
import { createIntegerRange } from '../../lib/collections'
import { formatNote } from '../../lib/triggers'
import { NumberField } from '../ui/NumberField'
import { SelectField } from '../ui/SelectField'

const TRIGGER_KINDS = ['note', 'programChange', 'cc'] as const
const DATA_BYTE_RANGE = { min: 0, max: MAX_MIDI_VALUE, isInteger: true }
const NOTE_OPTIONS = createIntegerRange(0, MAX_MIDI_VALUE).map((value) => ({
  value,
  label: formatNote(value),
}))

type Props = { trigger: Trigger; onChange: (trigger: Trigger) => void }

export function TriggerFields({ trigger, onChange }: Props) {
  const { t } = useTranslation()
  const changeNumber = (number: number) => onChange({ ...trigger, number })

  function changeKind(kind: Trigger['kind']) {
    const { number } = trigger
    onChange(kind === 'cc' ? { kind, number, value: 0 } : { kind, number })
  }

  return (
    <div className="flex flex-wrap items-start gap-3">
      <SelectField
        label={t('articulation.trigger')}
        className="grow basis-48"
        value={trigger.kind}
        options={TRIGGER_KINDS.map((value) => ({ value, label: t(`articulation.kinds.${value}`) }))}
        onChange={changeKind}
      />
      <div className="flex min-w-0 grow basis-48 gap-3 *:flex-1">
        {trigger.kind === 'note' ? (
          <SelectField
            label={t('articulation.note')}
            value={trigger.number}
            options={NOTE_OPTIONS}
            onChange={changeNumber}
          />
        ) : (
          <NumberField
            label={trigger.kind === 'cc' ? t('fields.controller') : t('articulation.program')}
            value={trigger.number}
            onCommit={changeNumber}
            {...DATA_BYTE_RANGE}
          />
        )}
        {trigger.kind === 'cc' && (
          <NumberField
            label={t('articulation.value')}
            value={trigger.value}
            onCommit={(value) => onChange({ ...trigger, value })}
            {...DATA_BYTE_RANGE}
          />
        )}
      </div>
    </div>
  )
}
