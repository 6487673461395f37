import clsx from 'clsx'
import { useId, type ReactNode } from 'react'
import { FieldError } from './FieldError'

export type FieldProps = {
  label: string
  isLabelHidden?: boolean
  error?: string
  className?: string
}

type ControlProps = { id: string; 'aria-invalid': boolean; 'aria-describedby'?: string }
type Props = FieldProps & { children: (controlProps: ControlProps) => ReactNode }

export function Field({ label, isLabelHidden, error, className, children }: Props) {
  const id = useId()
  const errorId = error ? `${id}-error` : undefined
  return (
    <div className={clsx('relative flex min-w-0 flex-col gap-1', className)}>
      <label htmlFor={id} className={isLabelHidden ? 'sr-only' : 'type-detail text-textMuted'}>
        {label}
      </label>
      {children({ id, 'aria-invalid': Boolean(error), 'aria-describedby': errorId })}
      {error && <FieldError id={errorId}>{error}</FieldError>}
    </div>
  )
}
