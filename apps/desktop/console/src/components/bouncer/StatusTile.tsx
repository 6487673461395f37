import clsx from 'clsx'
import { AudioLines, Check, Ellipsis, Minus, TriangleAlert, X } from 'lucide-react'
import { useTranslation } from 'react-i18next'

type Props = { status: keyof typeof TILES }

export function StatusTile({ status }: Props) {
  const { t } = useTranslation()
  const { icon: Icon, className } = TILES[status]
  return (
    <span
      role="img"
      aria-label={t(`job.statuses.${status}`)}
      className={clsx('grid size-6.5 shrink-0 place-items-center rounded-badge', className)}
    >
      <Icon size={16} strokeWidth={2.5} />
    </span>
  )
}

const TILES = {
  pending: { icon: Ellipsis, className: 'bg-surfaceVariant text-textSubtle' },
  skipped: { icon: Minus, className: 'bg-surfaceVariant text-textSubtle' },
  running: { icon: AudioLines, className: 'bg-primary text-onPrimary' },
  pass: { icon: Check, className: 'bg-success text-onPrimary' },
  warn: { icon: TriangleAlert, className: 'bg-warning text-onWarning' },
  fail: { icon: X, className: 'bg-danger text-onDanger' },
}
