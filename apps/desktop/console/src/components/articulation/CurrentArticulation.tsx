import { useTranslation } from 'react-i18next'
import { useHostState, usePreferences } from '../../stores/consoleStore'
import { BracketFrame } from '../ui/BracketFrame'

export function CurrentArticulation() {
  const { t } = useTranslation()
  const { setId, techniqueId } = useHostState((state) => state.articulation)
  const set = usePreferences().articulationSets.find(({ id }) => id === setId)
  if (!set) return null

  const technique = set.techniques.find(({ id }) => id === techniqueId)
  return (
    <BracketFrame>
      <p className="type-sectionLabel mb-1 text-textMuted">{set.name}</p>
      <p className="type-title">
        {technique?.name ?? (
          <span className="text-textSubtle">{t('articulation.noTechnique')}</span>
        )}
      </p>
    </BracketFrame>
  )
}
