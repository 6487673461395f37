import type { ArticulationSet } from '@levare/desktop/src/articulation/articulationSet'
import { Plus, Trash2 } from 'lucide-react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { createUniqueName } from '../../lib/collections'
import { createNextTrigger } from '../../lib/triggers'
import { Button } from '../ui/Button'
import { ChannelField } from '../ui/ChannelField'
import { ConfirmDialog } from '../ui/ConfirmDialog'
import { NameField } from '../ui/NameField'
import { TechniqueEditor } from './TechniqueEditor'

export type SetEditorProps = {
  set: ArticulationSet
  onChange: (changes: Partial<ArticulationSet>) => void
  onDelete: () => void
}

export function SetEditor({ set, onChange, onDelete }: SetEditorProps) {
  const { t } = useTranslation()
  const [isConfirming, setIsConfirming] = useState(false)
  const { techniques } = set

  function addTechnique() {
    const names = techniques.map(({ name }) => name)
    const technique = {
      id: crypto.randomUUID(),
      name: createUniqueName(t('articulation.newTechnique'), names),
      trigger: createNextTrigger(techniques.at(-1)?.trigger),
    }
    onChange({ techniques: [...techniques, technique] })
  }

  return (
    <>
      <div className="grid grid-cols-[1fr_6rem] gap-3 p-4">
        <NameField
          label={t('articulation.setName')}
          value={set.name}
          onCommit={(name) => onChange({ name })}
        />
        <ChannelField value={set.channel} onChange={(channel) => onChange({ channel })} />
      </div>
      {techniques.map((technique) => (
        <TechniqueEditor
          key={technique.id}
          technique={technique}
          techniques={techniques}
          onSetChange={onChange}
        />
      ))}
      <div className="flex justify-between gap-2 p-4 @max-md:flex-col">
        <Button icon={Plus} onClick={addTechnique}>
          {t('articulation.addTechnique')}
        </Button>
        <Button variant="dangerOutline" icon={Trash2} onClick={() => setIsConfirming(true)}>
          {t('articulation.deleteSet')}
        </Button>
        {isConfirming && (
          <ConfirmDialog
            title={t('actions.deleteTitle', { name: set.name })}
            message={t('articulation.deleteMessage')}
            confirmLabel={t('actions.delete')}
            onConfirm={onDelete}
            onClose={() => setIsConfirming(false)}
          />
        )}
      </div>
    </>
  )
}
