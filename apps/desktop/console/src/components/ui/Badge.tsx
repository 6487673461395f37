import clsx from 'clsx'

type Props = { tone: keyof typeof TONE_CLASSES; children: string }

export function Badge({ tone, children }: Props) {
  return (
    <span className="type-tag inline-flex shrink-0 items-center gap-2 rounded-badge border-1 border-outline bg-surface px-2 py-1.5">
      <span className={clsx('size-2.5', TONE_CLASSES[tone])} />
      {children}
    </span>
  )
}

const TONE_CLASSES = {
  neutral: 'border border-textSubtle',
  primary: 'rounded-full bg-primary',
  success: 'bg-success',
}
