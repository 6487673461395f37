import { AXES } from '@levare/desktop/src/mapping/mapping'
import clsx from 'clsx'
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
        <div key={index} className="flex items-start gap-2">
          <span className={clsx('flex h-target items-center', index === 0 && 'mt-6')}>
            <AxisShape axis={term.axis} />
          </span>
          <SelectField
            label={t('mappings.axis')}
            isLabelHidden={index > 0}
            className="flex-5"
            value={term.axis}
            options={axisOptions}
            onChange={(axis) => onChange({ source: source.with(index, { ...term, axis }) })}
          />
          <NumberField
            label={t('mappings.weight')}
            isLabelHidden={index > 0}
            className="flex-2"
            value={term.weight}
            min={-MAX_WEIGHT}
            max={MAX_WEIGHT}
            onCommit={(weight) => onChange({ source: source.with(index, { ...term, weight }) })}
          />
          <span className={clsx('-mr-2', index === 0 && 'mt-6')}>
            <IconButton
              icon={X}
              label={t('mappings.removeAxis', { name: t(`axes.${term.axis}`) })}
              disabled={source.length === 1}
              onClick={() => onChange({ source: source.toSpliced(index, 1) })}
            />
          </span>
        </div>
      ))}
      {unusedAxis && (
        <Button
          icon={Plus}
          className="ml-6 self-start"
          onClick={() => onChange({ source: [...source, { axis: unusedAxis, weight: 1 }] })}
        >
          {t('mappings.addAxis')}
        </Button>
      )}
    </Section>
  )
}
