import { Trash2 } from 'lucide-react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../ui/Button'
import { ConfirmDialog } from '../ui/ConfirmDialog'
import { NameField } from '../ui/NameField'
import { InputRangeFields } from './InputRangeFields'
import type { MappingFieldsProps } from './MappingFieldsProps'
import { ResponseFields } from './ResponseFields'
import { SourceFields } from './SourceFields'
import { TargetFields } from './TargetFields'

type Props = MappingFieldsProps & { onDelete: () => void }

export function MappingEditor({ mapping, onChange, onDelete }: Props) {
  const { t } = useTranslation()
  const [isConfirming, setIsConfirming] = useState(false)

  return (
    <div>
      <div className="divide-y-1 divide-divider *:p-4">
        <div className="flex items-start gap-3">
          <NameField
            label={t('mappings.label')}
            className="flex-1"
            value={mapping.label}
            onCommit={(label) => onChange({ label })}
          />
          <Button
            variant="dangerOutline"
            icon={Trash2}
            className="mt-6"
            onClick={() => setIsConfirming(true)}
          >
            {t('actions.delete')}
          </Button>
        </div>
        <SourceFields mapping={mapping} onChange={onChange} />
        <InputRangeFields mapping={mapping} onChange={onChange} />
        <ResponseFields mapping={mapping} onChange={onChange} />
        <TargetFields mapping={mapping} onChange={onChange} />
      </div>
      {isConfirming && (
        <ConfirmDialog
          title={t('actions.deleteTitle', { name: mapping.label })}
          message={t('mappings.deleteMessage')}
          confirmLabel={t('actions.delete')}
          onConfirm={onDelete}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </div>
  )
}
