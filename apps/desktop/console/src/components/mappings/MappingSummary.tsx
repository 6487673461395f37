import type { Mapping } from '@levare/desktop/src/mapping/mapping'
import clsx from 'clsx'
import { ArrowRight } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { useMappingOutput } from '../../hooks/useMappingOutput'
import { useHostState } from '../../stores/consoleStore'
import { AxisShape } from './AxisShape'

export function MappingRoute({ mapping: { source, target } }: { mapping: Mapping }) {
  const { t } = useTranslation()
  return (
    <span className="type-detail flex flex-wrap items-center gap-x-2 text-textMuted">
      {source.map(({ axis }, index) => (
        <span key={index} className="flex items-center gap-1">
          <AxisShape axis={axis} />
          {t(`axes.${axis}`)}
        </span>
      ))}
      <span className="flex items-center gap-1">
        <ArrowRight size={14} />
        {t(`mappings.targetSummaries.${target.type}`, target)}
      </span>
    </span>
  )
}

type ValueProps = { mapping: Mapping; soloMappingId: string | null }

/** The value last sent, and the reason when the mapping sends nothing. */
export function MappingValue({ mapping, soloMappingId }: ValueProps) {
  const { t } = useTranslation()
  const output = useMappingOutput(mapping.id)
  const isStreaming = useHostState((state) => state.motion.deviceName !== null)

  function getInactiveReason() {
    if (soloMappingId === null && mapping.isMuted) return 'muted'
    if (soloMappingId !== null && soloMappingId !== mapping.id) return 'otherSolo'
    if (!output) return isStreaming ? 'otherMode' : undefined
    return output.isActive ? undefined : 'targetInUse'
  }

  const reason = getInactiveReason()
  return (
    <p className="mr-auto flex items-center gap-x-3 pr-2 @lg:flex-col @lg:items-end">
      <span
        data-testid="sent-value"
        className={clsx('type-monoLarge', reason && 'text-textSubtle')}
      >
        {output?.sentValue ?? '–'}
      </span>
      {reason && (
        <span className="type-tag text-textSubtle">{t(`mappings.inactive.${reason}`)}</span>
      )}
    </p>
  )
}
