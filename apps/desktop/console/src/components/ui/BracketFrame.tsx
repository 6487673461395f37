import clsx from 'clsx'
import type { ReactNode } from 'react'

export type BracketTone = keyof typeof TONE_CLASSES

type Props = { tone?: BracketTone; className?: string; children: ReactNode }

export function BracketFrame({ tone = 'warning', className, children }: Props) {
  return (
    <div className={clsx('relative min-w-0 p-5 wrap-anywhere', className)}>
      {CORNER_CLASSES.map((corner) => (
        <span key={corner} className={clsx('absolute size-6', corner, TONE_CLASSES[tone])} />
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

const TONE_CLASSES = {
  neutral: 'border-outline',
  primary: 'border-primary',
  success: 'border-success',
  warning: 'border-warning',
  danger: 'border-danger',
}
