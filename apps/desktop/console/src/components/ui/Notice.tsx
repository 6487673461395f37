import clsx from 'clsx'
import { TriangleAlert, type LucideIcon } from 'lucide-react'
import type { ReactNode } from 'react'

type Props = {
  tone?: keyof typeof TONE_CLASSES
  icon?: LucideIcon
  action?: { label: string; onClick: () => void }
  children: ReactNode
}

export function Notice({ tone = 'warning', icon: Icon = TriangleAlert, action, children }: Props) {
  return (
    <div role="alert" className={clsx('flex gap-3 rounded-control px-4 py-3', TONE_CLASSES[tone])}>
      <Icon size={20} />
      <div className="flex min-w-0 flex-1 flex-wrap items-start gap-x-6 gap-y-2">
        <p className="type-detail grow basis-80 wrap-anywhere">{children}</p>
        {action && (
          <button
            type="button"
            className="type-control -m-3 rounded-control p-3 underline underline-offset-2 -outline-offset-4 outline-current hover:decoration-2 active:translate-y-px"
            onClick={action.onClick}
          >
            {action.label}
          </button>
        )}
      </div>
    </div>
  )
}

const TONE_CLASSES = {
  primary: 'bg-primary text-onPrimary',
  warning: 'bg-warning text-onWarning',
  danger: 'bg-danger text-onDanger',
}
