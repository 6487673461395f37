import { useTranslation } from 'react-i18next'
import { Button } from './Button'
import { Dialog } from './Dialog'

type Props = {
  title: string
  message: string
  confirmLabel: string
  dismissLabel?: string
  onConfirm: () => void
  onClose: () => void
}

export function ConfirmDialog(props: Props) {
  const { title, message, confirmLabel, dismissLabel, onConfirm, onClose } = props
  const { t } = useTranslation()

  function confirmAction() {
    onClose()
    onConfirm()
  }

  return (
    <Dialog title={title} onClose={onClose}>
      <p className="text-textMuted">{message}</p>
      <div className="dialog-actions">
        <Button onClick={onClose}>{dismissLabel ?? t('actions.cancel')}</Button>
        <Button variant="danger" onClick={confirmAction}>
          {confirmLabel}
        </Button>
      </div>
    </Dialog>
  )
}
