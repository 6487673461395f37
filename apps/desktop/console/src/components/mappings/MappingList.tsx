import { createMapping, type Preset } from '@levare/desktop/src/mapping/mapping'
import { Plus } from 'lucide-react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { createUniqueName, removeItem, updateItem } from '../../lib/collections'
import { createUnusedTarget } from '../../lib/targets'
import { Button } from '../ui/Button'
import { EmptyState } from '../ui/EmptyState'
import { MappingCard } from './MappingCard'

type Props = { preset: Preset; onChange: (changes: Partial<Preset>) => void }

export function MappingList({ preset: { mappings, soloMappingId }, onChange }: Props) {
  const { t } = useTranslation()
  const [expandedId, setExpandedId] = useState<string>()

  function addMapping() {
    const labels = mappings.map(({ label }) => label)
    const mapping = createMapping({
      id: crypto.randomUUID(),
      label: createUniqueName(t('mappings.newLabel'), labels),
      source: [{ axis: 'pitch', weight: 1 }],
      target: createUnusedTarget(mappings),
    })
    onChange({ mappings: [...mappings, mapping] })
    setExpandedId(mapping.id)
  }

  function deleteMapping(id: string) {
    onChange({
      mappings: removeItem(mappings, id),
      soloMappingId: soloMappingId === id ? null : soloMappingId,
    })
  }

  if (mappings.length === 0) {
    return (
      <EmptyState title={t('mappings.emptyTitle')} description={t('mappings.emptyDescription')}>
        <Button variant="primary" icon={Plus} onClick={addMapping}>
          {t('mappings.add')}
        </Button>
      </EmptyState>
    )
  }

  return (
    <div className="flex flex-col gap-3">
      <ul className="flex flex-col gap-3">
        {mappings.map((mapping) => (
          <MappingCard
            key={mapping.id}
            mapping={mapping}
            soloMappingId={soloMappingId}
            isExpanded={mapping.id === expandedId}
            onToggleExpanded={() =>
              setExpandedId(mapping.id === expandedId ? undefined : mapping.id)
            }
            onSoloChange={(id) => onChange({ soloMappingId: id })}
            onChange={(changes) =>
              onChange({ mappings: updateItem(mappings, mapping.id, changes) })
            }
            onDelete={() => deleteMapping(mapping.id)}
          />
        ))}
      </ul>
      <Button icon={Plus} onClick={addMapping}>
        {t('mappings.add')}
      </Button>
      <p className="type-detail text-textMuted">{t('mappings.soloHint')}</p>
    </div>
  )
}
