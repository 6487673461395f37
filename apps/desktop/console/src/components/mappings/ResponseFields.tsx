import { CURVES, MAX_DEAD_ZONE } from '@levare/desktop/src/mapping/mapping'
import { useTranslation } from 'react-i18next'
import { PercentSlider } from '../ui/PercentSlider'
import { Section } from '../ui/Section'
import { SelectField } from '../ui/SelectField'
import { Switch } from '../ui/Switch'
import { CurveGraph } from './CurveGraph'
import type { MappingFieldsProps } from './MappingFieldsProps'

export function ResponseFields({ mapping, onChange }: MappingFieldsProps) {
  const { t } = useTranslation()
  return (
    <Section title={t('mappings.response')}>
      <div className="grid gap-4 @lg:grid-cols-2">
        <CurveGraph mapping={mapping} className="min-h-40" />
        <div className="flex flex-col">
          <SelectField
            label={t('mappings.curve')}
            className="mb-3"
            value={mapping.curve}
            options={CURVES.map((value) => ({ value, label: t(`mappings.curves.${value}`) }))}
            onChange={(curve) => onChange({ curve })}
          />
          <PercentSlider
            label={t('mappings.deadZone')}
            value={mapping.deadZone}
            max={MAX_DEAD_ZONE}
            onChange={(deadZone) => onChange({ deadZone })}
          />
          <Switch
            label={t('mappings.invert')}
            isOn={mapping.isInverted}
            onChange={(isInverted) => onChange({ isInverted })}
          />
        </div>
      </div>
    </Section>
  )
}
