import { ChevronDown } from 'lucide-react'
import { Field, type FieldProps } from './Field'

export type Option<Value> = { value: Value; label: string }

type Props<Value> = FieldProps & {
  value: Value
  options: Option<Value>[]
  onChange: (value: Value) => void
}

export function SelectField<Value>({ value, options, onChange, ...fieldProps }: Props<Value>) {
  function selectIndex(index: number) {
    const option = options[index]
    if (option) onChange(option.value)
  }

  return (
    <Field {...fieldProps}>
      {(controlProps) => (
        <div className="relative flex items-center">
          <select
            className="input appearance-none pr-9 hover:bg-surfaceVariant/50"
            value={options.findIndex((option) => option.value === value)}
            onChange={(event) => selectIndex(event.target.selectedIndex)}
            {...controlProps}
          >
            {options.map((option, index) => (
              <option key={index} value={index} className="bg-surface">
                {option.label}
              </option>
            ))}
          </select>
          <ChevronDown size={18} className="pointer-events-none absolute right-3" />
        </div>
      )}
    </Field>
  )
}
