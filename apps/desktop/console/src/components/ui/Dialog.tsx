import { X } from 'lucide-react'
import { useId, useLayoutEffect, useRef, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { IconButton } from './IconButton'

type Props = { title: string; onClose: () => void; children: ReactNode }

/** A modal dialog that is open while it is mounted. Its first control receives the focus. */
export function Dialog({ title, onClose, children }: Props) {
  const { t } = useTranslation()
  const titleId = useId()
  const dialogRef = useRef<HTMLDialogElement>(null)

  useLayoutEffect(() => {
    const dialog = dialogRef.current
    dialog?.showModal()
    // Closing before removal returns the focus to the control that opened the dialog.
    return () => dialog?.close()
  }, [])

  return (
    <dialog
      ref={dialogRef}
      aria-labelledby={titleId}
      className="m-auto w-lg max-w-[calc(100%-2rem)] flex-col gap-4 rounded-sheet border border-outline bg-background p-6 text-text transition-opacity backdrop:bg-onWarning/60 open:flex starting:opacity-0"
      onCancel={onClose}
    >
      <h2 id={titleId} className="type-heading pr-10 wrap-anywhere">
        {title}
      </h2>
      {children}
      <div className="absolute top-4 right-4">
        <IconButton icon={X} label={t('actions.close')} onClick={onClose} />
      </div>
    </dialog>
  )
}
