import { useId, type ReactNode } from 'react'

type Props = { title: string; footnote?: string; children: ReactNode }

export function Section({ title, footnote, children }: Props) {
  const titleId = useId()
  return (
    <section aria-labelledby={titleId} className="flex min-w-0 flex-col gap-2">
      <h2 id={titleId} className="type-sectionLabel text-textMuted">
        {title}
      </h2>
      {children}
      {footnote && <p className="type-detail text-textMuted">{footnote}</p>}
    </section>
  )
}
