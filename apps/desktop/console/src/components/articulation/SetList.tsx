import type { ArticulationSet } from '@levare/desktop/src/articulation/articulationSet'
import { MIDI_CHANNEL_COUNT } from '@levare/desktop/src/mapping/mapping'
import { Plus } from 'lucide-react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { createIntegerRange, createUniqueName, removeItem, updateItem } from '../../lib/collections'
import { updatePreferences, usePreferences } from '../../stores/consoleStore'
import { Button } from '../ui/Button'
import { EmptyState } from '../ui/EmptyState'
import { SetCard } from './SetCard'

function saveSets(articulationSets: ArticulationSet[]) {
  updatePreferences({ articulationSets })
}

export function SetList() {
  const { t } = useTranslation()
  const sets = usePreferences().articulationSets
  const [editedSetId, setEditedSetId] = useState<string>()

  function addSet() {
    const id = crypto.randomUUID()
    const names = sets.map((set) => set.name)
    const name = createUniqueName(t('articulation.newSet'), names)
    const unusedChannel = createIntegerRange(1, MIDI_CHANNEL_COUNT).find((channel) =>
      sets.every((set) => set.channel !== channel),
    )
    saveSets([...sets, { id, name, channel: unusedChannel ?? 1, techniques: [] }])
    setEditedSetId(id)
  }

  if (sets.length === 0) {
    return (
      <EmptyState
        title={t('articulation.emptyTitle')}
        description={t('articulation.emptyDescription')}
      >
        <Button variant="primary" icon={Plus} onClick={addSet}>
          {t('articulation.addSet')}
        </Button>
      </EmptyState>
    )
  }

  return (
    <div className="flex flex-col gap-3">
      {sets.map((set) => (
        <SetCard
          key={set.id}
          set={set}
          isEditing={set.id === editedSetId}
          onToggleEditing={() => setEditedSetId(set.id === editedSetId ? undefined : set.id)}
          onChange={(changes) => saveSets(updateItem(sets, set.id, changes))}
          onDelete={() => saveSets(removeItem(sets, set.id))}
        />
      ))}
      <Button icon={Plus} onClick={addSet}>
        {t('articulation.addSet')}
      </Button>
    </div>
  )
}
