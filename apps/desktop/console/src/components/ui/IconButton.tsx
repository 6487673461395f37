import type { LucideIcon } from 'lucide-react'
import type { ComponentProps } from 'react'

type Props = Omit<ComponentProps<'button'>, 'className'> & { icon: LucideIcon; label: string }

export function IconButton({ icon: Icon, label, ...props }: Props) {
  return (
    <button
      type="button"
      aria-label={label}
      title={label}
      className="grid size-target shrink-0 place-items-center rounded-control -outline-offset-2 transition-colors enabled:hover:bg-surfaceVariant enabled:active:bg-divider disabled:opacity-35"
      {...props}
    >
      <Icon size={20} />
    </button>
  )
}
