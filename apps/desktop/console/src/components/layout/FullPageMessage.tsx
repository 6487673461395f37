import type { ReactNode } from 'react'
import { Backdrop } from './Backdrop'
import { Logo } from './Logo'

type Props = { title: string; description: string; children?: ReactNode }

export function FullPageMessage({ title, description, children }: Props) {
  return (
    <main className="mx-auto flex min-h-dvh max-w-lg flex-col items-center justify-center gap-5 p-6 text-center">
      <Backdrop />
      <Logo className="size-24" />
      <div role="alert">
        <h1 className="type-title mb-2">{title}</h1>
        <p className="text-textMuted">{description}</p>
      </div>
      {children}
    </main>
  )
}
