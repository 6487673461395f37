import type { ReactNode } from 'react'

export function Panel({ title, children }: { title: string; children: ReactNode }) {
  return (
    <section>
      <h2>{title}</h2>
      <div className="panel">{children}</div>
    </section>
  )
}

type CheckboxProps = {
  label: string
  isInitiallyChecked?: boolean
  onChange: (isChecked: boolean) => void
}

export function CheckboxControl({ label, isInitiallyChecked, onChange }: CheckboxProps) {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        defaultChecked={isInitiallyChecked}
        onChange={(event) => onChange(event.target.checked)}
      />
    </label>
  )
}

type RangeProps = { label: string; limit: number; onChange: (value: number) => void }

/** A slider from −`limit` to `limit`. */
export function RangeControl({ label, limit, onChange }: RangeProps) {
  return (
    <label>
      {label}
      <input
        type="range"
        min={-limit}
        max={limit}
        step={limit / 100}
        defaultValue={0}
        onChange={(event) => onChange(event.target.valueAsNumber)}
      />
    </label>
  )
}

type SelectProps<Value> = {
  label: string
  /** Values by their label. */
  options: Record<string, Value>
  defaultOption?: string
  onChange: (value: Value) => void
}

export function SelectControl<const Value>({
  label,
  options,
  defaultOption,
  onChange,
}: SelectProps<Value>) {
  return (
    <label>
      {label}
      <select
        defaultValue={defaultOption}
        onChange={(event) => onChange(options[event.target.value] as Value)}
      >
        {Object.keys(options).map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  )
}
