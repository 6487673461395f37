import { Smartphone } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { useMovementRange } from '../../hooks/useMovementRange'
import { formatReading } from '../../lib/numbers'
import { BracketFrame } from '../ui/BracketFrame'
import { Button } from '../ui/Button'
import { Dialog } from '../ui/Dialog'
import { Notice } from '../ui/Notice'
import type { MappingFieldsProps } from './MappingFieldsProps'

/** The tremor of a still hand stays below this span. */
const MIN_RANGE_SPAN = 0.03

type Props = MappingFieldsProps & { onClose: () => void }

export function CalibrationDialog({ mapping, onChange, onClose }: Props) {
  const { t, i18n } = useTranslation()
  const { value, range } = useMovementRange(mapping.source)
  const readings = [
    { label: t('mappings.from'), reading: range?.min },
    { label: t('calibration.now'), reading: value },
    { label: t('mappings.to'), reading: range?.max },
  ]

  function applyRange() {
    onChange({ inputRange: range })
    onClose()
  }

  return (
    <Dialog title={t('calibration.title', { name: mapping.label })} onClose={onClose}>
      <p className="text-textMuted">{t('calibration.instruction')}</p>
      <BracketFrame color="primary">
        <dl className="grid grid-cols-3 text-center">
          {readings.map(({ label, reading }) => (
            <div key={label}>
              <dt className="type-sectionLabel mb-2 text-textMuted">{label}</dt>
              <dd className="type-monoLarge">
                {reading === undefined ? '–' : formatReading(reading, i18n.language)}
              </dd>
            </div>
          ))}
        </dl>
      </BracketFrame>
      {value === undefined && <Notice icon={Smartphone}>{t('calibration.waiting')}</Notice>}
      <div className="dialog-actions">
        <Button onClick={onClose}>{t('actions.cancel')}</Button>
        <Button
          variant="primary"
          disabled={!range || range.max - range.min < MIN_RANGE_SPAN}
          onClick={applyRange}
        >
          {t('calibration.apply')}
        </Button>
      </div>
    </Dialog>
  )
}
