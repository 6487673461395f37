import type { ArticulationSet, Technique } from '@levare/desktop/src/articulation/articulationSet'
import { isSameTrigger } from '@levare/desktop/src/articulation/trigger'
import { Radio, Trash2 } from 'lucide-react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { removeItem, updateItem } from '../../lib/collections'
import { Button } from '../ui/Button'
import { FieldError } from '../ui/FieldError'
import { IconButton } from '../ui/IconButton'
import { NameField } from '../ui/NameField'
import { LearnDialog } from './LearnDialog'
import { TriggerFields } from './TriggerFields'

type Props = {
  technique: Technique
  techniques: Technique[]
  onSetChange: (changes: Partial<ArticulationSet>) => void
}

export function TechniqueEditor({ technique, techniques, onSetChange }: Props) {
  const { t } = useTranslation()
  const [isLearning, setIsLearning] = useState(false)
  const firstMatch = techniques.find(({ trigger }) => isSameTrigger(trigger, technique.trigger))
  const applyChanges = (changes: Partial<Technique>) =>
    updateItem(techniques, technique.id, changes)

  return (
    <div role="group" aria-label={technique.name} className="flex flex-col gap-2 p-4">
      <div className="flex items-start gap-3">
        <NameField
          label={t('articulation.technique')}
          className="type-bodyEmphasis flex-1"
          value={technique.name}
          onCommit={(name) => onSetChange({ techniques: applyChanges({ name }) })}
        />
        <div className="mt-6 -mr-2 flex gap-1">
          <Button icon={Radio} title={t('articulation.learn')} onClick={() => setIsLearning(true)}>
            <span className="@max-md:sr-only">{t('articulation.learn')}</span>
          </Button>
          <IconButton
            icon={Trash2}
            label={t('articulation.deleteTechnique')}
            onClick={() => onSetChange({ techniques: removeItem(techniques, technique.id) })}
          />
        </div>
      </div>
      <TriggerFields
        trigger={technique.trigger}
        onChange={(trigger) => onSetChange({ techniques: applyChanges({ trigger }) })}
      />
      {firstMatch && firstMatch !== technique && (
        <FieldError>{t('articulation.duplicateTrigger', { name: firstMatch.name })}</FieldError>
      )}
      {isLearning && (
        <LearnDialog
          techniqueName={technique.name}
          onLearn={({ channel, trigger }) =>
            onSetChange({ channel, techniques: applyChanges({ trigger }) })
          }
          onClose={() => setIsLearning(false)}
        />
      )}
    </div>
  )
}
