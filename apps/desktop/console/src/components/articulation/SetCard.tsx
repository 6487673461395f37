import { Check, Pencil } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { Button } from '../ui/Button'
import { SetEditor, type SetEditorProps } from './SetEditor'
import { TechniquePads } from './TechniquePads'

type Props = SetEditorProps & { isEditing: boolean; onToggleEditing: () => void }

export function SetCard({ isEditing, onToggleEditing, ...editorProps }: Props) {
  const { t } = useTranslation()
  const { set } = editorProps
  return (
    <section aria-label={set.name} className="panel">
      <div className="panel-row py-3">
        <div className="min-w-0 flex-1">
          <h2 className="type-heading wrap-anywhere">{set.name}</h2>
          <p className="type-detail text-textMuted">
            {t('fields.channel')} {set.channel}
          </p>
        </div>
        <Button
          variant={isEditing ? 'primary' : 'secondary'}
          icon={isEditing ? Check : Pencil}
          onClick={onToggleEditing}
        >
          {isEditing ? t('actions.done') : t('actions.edit')}
        </Button>
      </div>
      {isEditing ? <SetEditor {...editorProps} /> : <TechniquePads set={set} />}
    </section>
  )
}
