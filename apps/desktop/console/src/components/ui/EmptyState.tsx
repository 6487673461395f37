import type { ReactNode } from 'react'
import { BracketFrame } from './BracketFrame'

type Props = { title: string; description: string; children?: ReactNode }

export function EmptyState({ title, description, children }: Props) {
  return (
    <BracketFrame className="flex flex-col items-center gap-3 py-10 text-center">
      <svg viewBox="0 0 132 40" className="mb-1 w-32" aria-hidden>
        <circle cx="20" cy="20" r="18" className="fill-primary" />
        <rect
          x="50"
          y="4"
          width="32"
          height="32"
          rx="3"
          strokeDasharray="5 4"
          className="fill-none stroke-textSubtle stroke-2"
        />
        <path d="M92 37h39L111.5 3z" className="fill-warning" />
      </svg>
      <h2 className="type-heading">{title}</h2>
      <p className="mb-2 max-w-md text-textMuted">{description}</p>
      {children}
    </BracketFrame>
  )
}
