import type { ArticulationSet } from '@levare/desktop/src/articulation/articulationSet'
import { useTranslation } from 'react-i18next'
import { formatNote } from '../../lib/triggers'
import { hostApi, trackRequest, useHostState } from '../../stores/consoleStore'

type Props = { set: ArticulationSet }

export function TechniquePads({ set }: Props) {
  const { t } = useTranslation()
  const selection = useHostState((state) => state.articulation)

  function selectTechnique(techniqueId: string) {
    trackRequest(hostApi.selectArticulation.mutate({ setId: set.id, techniqueId }))
  }

  if (set.techniques.length === 0) {
    return <p className="p-4 text-textMuted">{t('articulation.noTechniques')}</p>
  }

  return (
    <div className="grid grid-cols-[repeat(auto-fill,minmax(8rem,1fr))] gap-2 p-4">
      {set.techniques.map(({ id, name, trigger }) => (
        <button
          key={id}
          type="button"
          aria-pressed={selection.setId === set.id && selection.techniqueId === id}
          className="group flex min-h-18 flex-col justify-between gap-1 rounded-control bg-surfaceVariant p-3 text-left transition hover:bg-divider active:translate-y-px aria-pressed:bg-text aria-pressed:text-background"
          onClick={() => selectTechnique(id)}
        >
          <span className="type-control wrap-anywhere">{name}</span>
          <span className="type-mono text-textMuted group-aria-pressed:text-inherit">
            {trigger.kind === 'note'
              ? formatNote(trigger.number)
              : t(`articulation.triggerSummaries.${trigger.kind}`, trigger)}
          </span>
        </button>
      ))}
    </div>
  )
}
