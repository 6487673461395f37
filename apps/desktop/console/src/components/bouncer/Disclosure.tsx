import { ChevronDown } from 'lucide-react'
import { useState, type ReactNode } from 'react'

type Props = {
  icon: ReactNode
  title: string
  summary: string
  isInitiallyOpen?: boolean
  children: ReactNode
}

/** `children` are mounted only while it is open. */
export function Disclosure({ icon, title, summary, isInitiallyOpen = false, children }: Props) {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen)
  return (
    <section aria-label={title} className="panel">
      <button
        type="button"
        aria-expanded={isOpen}
        className="group panel-row pressable"
        onClick={() => setIsOpen(!isOpen)}
      >
        {icon}
        <span className="flex flex-1 flex-wrap items-center justify-between gap-x-3">
          <span className="type-bodyEmphasis">{title}</span>
          <span className="type-detail text-textMuted">{summary}</span>
        </span>
        <ChevronDown
          size={18}
          className="text-textMuted group-aria-expanded:rotate-180 motion-safe:transition"
        />
      </button>
      {isOpen && children}
    </section>
  )
}
