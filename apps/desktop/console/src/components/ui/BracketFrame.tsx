import type { ColorToken } from '@levare/shared/theme'
import clsx from 'clsx'
import type { ReactNode } from 'react'

type Props = { color?: ColorToken; className?: string; children: ReactNode }

export function BracketFrame({ color = 'warning', className, children }: Props) {
  return (
    <div className={clsx('relative min-w-0 p-5 wrap-anywhere', className)}>
      {CORNER_CLASSES.map((corner) => (
        <span
          key={corner}
          className={clsx('absolute size-6', corner)}
          style={{ borderColor: `var(--color-${color})` }}
        />
      ))}
      {children}
    </div>
  )
}

const CORNER_CLASSES = [
  'top-0 left-0 border-t border-l',
  'top-0 right-0 border-t border-r',
  'bottom-0 left-0 border-b border-l',
  'right-0 bottom-0 border-r border-b',
]
