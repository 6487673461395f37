import { useId } from 'react'
import type { Option } from './SelectField'

type Props<Value> = {
  label: string
  value: Value
  options: Option<Value>[]
  onChange: (value: Value) => void
}

export function SegmentedControl<Value>({ label, value, options, onChange }: Props<Value>) {
  const groupName = useId()
  return (
    <fieldset className="min-w-0">
      <legend className="type-detail mb-1 text-textMuted">{label}</legend>
      <div className="flex min-h-target overflow-hidden rounded-control border border-outline bg-surfaceVariant outline-offset-2 outline-primary has-focus-visible:outline-2">
        {options.map((option) => (
          <label
            key={String(option.value)}
            className="type-control relative grid flex-auto place-items-center px-2 text-center transition-colors not-has-checked:hover:bg-divider has-checked:bg-text has-checked:text-background"
          >
            <input
              type="radio"
              name={groupName}
              className="absolute inset-0 size-full cursor-pointer opacity-0"
              checked={option.value === value}
              onChange={() => onChange(option.value)}
            />
            {option.label}
          </label>
        ))}
      </div>
    </fieldset>
  )
}
