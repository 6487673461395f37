import type { Target } from '@levare/desktop/src/mapping/mapping'
import { getMaxValue, quantizeLevel } from '@levare/desktop/src/mapping/transferFunction'
import { useTranslation } from 'react-i18next'
import { convertTarget, MAX_CONTROLLERS } from '../../lib/targets'
import { ChannelField } from '../ui/ChannelField'
import { NumberField } from '../ui/NumberField'
import { Section } from '../ui/Section'
import { SegmentedControl } from '../ui/SegmentedControl'
import { Switch } from '../ui/Switch'
import type { MappingFieldsProps } from './MappingFieldsProps'

const TARGET_TYPES = ['cc', 'cc14', 'pitchBend'] as const

type LevelProps = {
  label: string
  level: number
  target: Target
  onCommit: (level: number) => void
}

/** Edits a level in 0…1 as a MIDI value in the resolution of `target`. */
function LevelField({ label, level, target, onCommit }: LevelProps) {
  const maxValue = getMaxValue(target)
  return (
    <NumberField
      label={label}
      value={quantizeLevel(level, target)}
      min={0}
      max={maxValue}
      isInteger
      onCommit={(value) => onCommit(value / maxValue)}
    />
  )
}

export function TargetFields({ mapping, onChange }: MappingFieldsProps) {
  const { t } = useTranslation()
  const { target, outputRange, resetLevel } = mapping

  return (
    <Section
      title={t('mappings.target')}
      footnote={target.type === 'pitchBend' ? t('mappings.pitchBendHint') : undefined}
    >
      <SegmentedControl
        label={t('mappings.message')}
        value={target.type}
        options={TARGET_TYPES.map((value) => ({
          value,
          label: t(`mappings.targetTypes.${value}`),
        }))}
        onChange={(type) => onChange({ target: convertTarget(target, type) })}
      />
      <div className="mt-1 grid grid-cols-2 items-start gap-3">
        <ChannelField
          value={target.channel}
          onChange={(channel) => onChange({ target: { ...target, channel } })}
        />
        {target.type !== 'pitchBend' && (
          <NumberField
            label={t('fields.controller')}
            value={target.controller}
            min={0}
            max={MAX_CONTROLLERS[target.type]}
            isInteger
            onCommit={(controller) => onChange({ target: { ...target, controller } })}
          />
        )}
      </div>
      <div className="mt-1 grid grid-cols-2 items-start gap-3">
        <LevelField
          label={t('mappings.outputMin')}
          level={outputRange.min}
          target={target}
          onCommit={(min) => onChange({ outputRange: { ...outputRange, min } })}
        />
        <LevelField
          label={t('mappings.outputMax')}
          level={outputRange.max}
          target={target}
          onCommit={(max) => onChange({ outputRange: { ...outputRange, max } })}
        />
      </div>
      {target.type !== 'pitchBend' && (
        <>
          <Switch
            label={t('mappings.reset')}
            isOn={resetLevel !== null}
            onChange={(isOn) => onChange({ resetLevel: isOn ? 0 : null })}
          />
          {resetLevel !== null && (
            <LevelField
              label={t('mappings.resetValue')}
              level={resetLevel}
              target={target}
              onCommit={(level) => onChange({ resetLevel: level })}
            />
          )}
        </>
      )}
    </Section>
  )
}
