import clsx from 'clsx'
import { LoaderCircle, type LucideIcon } from 'lucide-react'
import type { ComponentProps } from 'react'

type Props = ComponentProps<'button'> & {
  variant?: keyof typeof VARIANT_CLASSES
  icon?: LucideIcon
  isLoading?: boolean
}

export function Button({
  variant = 'secondary',
  icon,
  isLoading,
  className,
  children,
  ...props
}: Props) {
  const Icon = isLoading ? LoaderCircle : icon
  return (
    <button
      type="button"
      aria-busy={isLoading}
      className={clsx(
        'type-control inline-flex min-h-target min-w-target items-center justify-center gap-2 rounded-control border py-1 transition',
        'enabled:hover:brightness-95 enabled:active:translate-y-px enabled:active:brightness-90 dark:enabled:hover:brightness-115',
        'disabled:border-divider disabled:bg-surfaceVariant disabled:text-textSubtle',
        children && 'px-3.5',
        VARIANT_CLASSES[variant],
        className,
      )}
      {...props}
    >
      {Icon && <Icon size={18} className={clsx(isLoading && 'motion-safe:animate-spin')} />}
      {children}
    </button>
  )
}

const VARIANT_CLASSES = {
  primary: 'border-outline bg-primary text-onPrimary',
  secondary: 'border-outline bg-surfaceVariant text-text enabled:[&>svg]:text-primary',
  warning: 'border-outline bg-warning text-onWarning',
  danger: 'border-outline bg-danger text-onDanger',
  dangerOutline: 'border-outline bg-surface text-dangerText',
}
