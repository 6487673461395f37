import type { Mapping } from '@levare/desktop/src/mapping/mapping'
import { ChevronDown } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { Button } from '../ui/Button'
import { CurveGraph } from './CurveGraph'
import { MappingEditor } from './MappingEditor'
import { MappingRoute } from './MappingRoute'
import { OutputTile } from './OutputTile'

type Props = {
  mapping: Mapping
  soloMappingId: string | null
  isExpanded: boolean
  onToggleExpanded: () => void
  onSoloChange: (soloMappingId: string | null) => void
  onChange: (changes: Partial<Mapping>) => void
  onDelete: () => void
}

export function MappingCard(props: Props) {
  const { mapping, soloMappingId, isExpanded, onToggleExpanded, onSoloChange, onChange } = props
  const { t } = useTranslation()
  const isSoloed = soloMappingId === mapping.id

  return (
    <li aria-label={mapping.label} className="panel">
      <div className="items-center @xl:flex">
        <button
          type="button"
          aria-expanded={isExpanded}
          className="group pressable flex w-full min-w-0 flex-1 items-center gap-3 rounded-control p-3 text-left"
          onClick={onToggleExpanded}
        >
          <CurveGraph mapping={mapping} className="h-18 w-20 shrink-0 @lg:w-24" />
          <span className="flex min-w-0 flex-col gap-1">
            <span className="type-heading flex items-center gap-2 wrap-anywhere">
              {mapping.label}
              <ChevronDown
                size={18}
                className="text-textMuted group-aria-expanded:rotate-180 motion-safe:transition"
              />
            </span>
            <MappingRoute mapping={mapping} />
          </span>
        </button>
        <div className="flex items-center gap-2 p-3 @max-xl:pt-0 @xl:pl-0">
          <OutputTile mapping={mapping} soloMappingId={soloMappingId} />
          <Button
            variant={mapping.isMuted ? 'danger' : 'secondary'}
            aria-label={t('mappings.mute')}
            aria-pressed={mapping.isMuted}
            title={t('mappings.mute')}
            onClick={() => onChange({ isMuted: !mapping.isMuted })}
          >
            M
          </Button>
          <Button
            variant={isSoloed ? 'warning' : 'secondary'}
            aria-label={t('mappings.solo')}
            aria-pressed={isSoloed}
            title={t('mappings.solo')}
            onClick={() => onSoloChange(isSoloed ? null : mapping.id)}
          >
            S
          </Button>
        </div>
      </div>
      {isExpanded && (
        <MappingEditor mapping={mapping} onChange={onChange} onDelete={props.onDelete} />
      )}
    </li>
  )
}
