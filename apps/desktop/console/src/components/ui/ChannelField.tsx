import { MIDI_CHANNEL_COUNT } from '@levare/desktop/src/mapping/mapping'
import { useTranslation } from 'react-i18next'
import { createIntegerRange } from '../../lib/collections'
import { SelectField } from './SelectField'

const OPTIONS = createIntegerRange(1, MIDI_CHANNEL_COUNT).map((value) => ({
  value,
  label: String(value),
}))

type Props = { value: number; onChange: (channel: number) => void }

export function ChannelField(props: Props) {
  const { t } = useTranslation()
  return <SelectField label={t('fields.channel')} options={OPTIONS} {...props} />
}
