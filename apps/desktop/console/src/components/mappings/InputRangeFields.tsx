import { Crosshair } from 'lucide-react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../ui/Button'
import { NumberField } from '../ui/NumberField'
import { Section } from '../ui/Section'
import { CalibrationDialog } from './CalibrationDialog'
import type { MappingFieldsProps } from './MappingFieldsProps'

const MAX_INPUT = 100

export function InputRangeFields({ mapping, onChange }: MappingFieldsProps) {
  const { t } = useTranslation()
  const [isCalibrating, setIsCalibrating] = useState(false)
  const { min, max } = mapping.inputRange

  return (
    <Section title={t('mappings.inputRange')} footnote={t('mappings.inputRangeHint')}>
      <div className="grid grid-cols-2 items-start gap-3 @lg:grid-cols-3">
        <NumberField
          label={t('mappings.from')}
          value={min}
          min={-MAX_INPUT}
          max={MAX_INPUT}
          validateNumber={(value) => (value < max ? undefined : t('fields.below', { max }))}
          onCommit={(value) => onChange({ inputRange: { min: value, max } })}
        />
        <NumberField
          label={t('mappings.to')}
          value={max}
          min={-MAX_INPUT}
          max={MAX_INPUT}
          validateNumber={(value) => (value > min ? undefined : t('fields.above', { min }))}
          onCommit={(value) => onChange({ inputRange: { min, max: value } })}
        />
        <Button
          icon={Crosshair}
          className="@max-lg:col-span-2 @lg:mt-6"
          onClick={() => setIsCalibrating(true)}
        >
          {t('calibration.start')}
        </Button>
      </div>
      {isCalibrating && (
        <CalibrationDialog
          mapping={mapping}
          onChange={onChange}
          onClose={() => setIsCalibrating(false)}
        />
      )}
    </Section>
  )
}
