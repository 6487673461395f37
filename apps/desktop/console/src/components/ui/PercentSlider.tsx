import { useId, type CSSProperties } from 'react'
import { useTranslation } from 'react-i18next'

/** `value` and `max` are fractions of 1. */
type Props = { label: string; value: number; max: number; onChange: (value: number) => void }

export function PercentSlider({ label, value, max, onChange }: Props) {
  const { i18n } = useTranslation()
  const id = useId()
  const valueText = value.toLocaleString(i18n.language, { style: 'percent' })
  return (
    <div className="flex flex-wrap items-center justify-between">
      <label htmlFor={id} className="type-detail text-textMuted">
        {label}
      </label>
      <span className="type-mono" aria-hidden>
        {valueText}
      </span>
      <input
        id={id}
        type="range"
        max={max}
        step={0.01}
        value={value}
        aria-valuetext={valueText}
        className="slider"
        style={{ '--fill': `${(value / max) * 100}%` } as CSSProperties}
        onChange={(event) => onChange(event.target.valueAsNumber)}
      />
    </div>
  )
}
