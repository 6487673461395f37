import clsx from 'clsx'
import type { ComponentProps } from 'react'
import { Field, type FieldProps } from './Field'

type Props = FieldProps & ComponentProps<'input'> & { isMonospaced?: boolean }

export function TextField({
  label,
  isLabelHidden,
  error,
  className,
  isMonospaced,
  ...props
}: Props) {
  return (
    <Field label={label} isLabelHidden={isLabelHidden} error={error} className={className}>
      {(controlProps) => (
        <input
          autoComplete="off"
          spellCheck={false}
          className={clsx('input', isMonospaced && 'type-mono')}
          {...controlProps}
          {...props}
        />
      )}
    </Field>
  )
}
