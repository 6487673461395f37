import { CircleAlert } from 'lucide-react'

type Props = { id?: string; children: string }

export function FieldError({ id, children }: Props) {
  return (
    <p id={id} role="alert" className="type-detail flex gap-1.5 wrap-anywhere text-dangerText">
      <CircleAlert size={16} className="mt-0.5" />
      {children}
    </p>
  )
}
