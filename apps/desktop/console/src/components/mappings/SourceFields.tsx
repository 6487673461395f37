import { AXES } from '@levare/desktop/src/mapping/mapping'
import { Plus, X } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { Button } from '../ui/Button'
import { IconButton } from '../ui/IconButton'
import { NumberField } from '../ui/NumberField'
import { Section } from '../ui/Section'
import { SelectField } from '../ui/SelectField'
import { AxisShape } from './AxisShape'
import type { MappingFieldsProps } from './MappingFieldsProps'

const MAX_WEIGHT = 100

export function SourceFields({ mapping: { source }, onChange }: MappingFieldsProps) {
  const { t } = useTranslation()
  const axisOptions = AXES.map((axis) => ({ value: axis, label: t(`axisDescriptions.${axis}`) }))
  const unusedAxis = AXES.find((axis) => source.every((term) => term.axis !== axis))

  return (
    <Section title={t('mappings.source')}>
      {source.map((term, index) => (
        <div key={index} className="grid gap-x-3 gap-y-1 @max-lg:mb-3 @lg:grid-cols-[2fr_1fr]">
          <div className="flex min-w-0 gap-2">
            <span className="mt-9.5">
              <AxisShape axis={term.axis} />
            </span>
            <SelectField
              label={t('mappings.axis')}
              className="flex-1"
              value={term.axis}
              options={axisOptions}
              onChange={(axis) => onChange({ source: source.with(index, { ...term, axis }) })}
            />
          </div>
          <div className="flex min-w-0 items-start gap-1 @max-lg:pl-6">
            <NumberField
              label={t('mappings.weight')}
              className="flex-1"
              value={term.weight}
              min={-MAX_WEIGHT}
              max={MAX_WEIGHT}
              onCommit={(weight) => onChange({ source: source.with(index, { ...term, weight }) })}
            />
            <span className="mt-6 -mr-2">
              <IconButton
                icon={X}
                label={t('mappings.removeAxis', { name: t(`axes.${term.axis}`) })}
                disabled={source.length === 1}
                onClick={() => onChange({ source: source.toSpliced(index, 1) })}
              />
            </span>
          </div>
        </div>
      ))}
      {unusedAxis && (
        <Button
          icon={Plus}
          className="mt-1 ml-6 self-start"
          onClick={() => onChange({ source: [...source, { axis: unusedAxis, weight: 1 }] })}
        >
          {t('mappings.addAxis')}
        </Button>
      )}
    </Section>
  )
}
