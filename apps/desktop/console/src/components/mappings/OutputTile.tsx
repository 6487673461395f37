import type { Mapping } from '@levare/desktop/src/mapping/mapping'
import { getMaxValue } from '@levare/desktop/src/mapping/transferFunction'
import clsx from 'clsx'
import { useTranslation } from 'react-i18next'
import { useMappingOutput } from '../../hooks/useMappingOutput'
import { useHostState } from '../../stores/consoleStore'

type Props = { mapping: Mapping; soloMappingId: string | null }

/** Shows the value last sent, and the reason when the mapping sends nothing. */
export function OutputTile({ mapping, soloMappingId }: Props) {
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
  const level = (output?.sentValue ?? 0) / getMaxValue(mapping.target)

  return (
    <p
      className={clsx(
        'relative flex min-h-target w-34 grow items-center justify-between gap-2 overflow-hidden rounded-control bg-surfaceVariant px-2.5',
        reason && 'text-textSubtle',
      )}
    >
      <span className="type-tag text-textSubtle">
        {reason ? t(`mappings.inactive.${reason}`) : t('mappings.output')}
      </span>
      <span data-testid="sent-value" className="type-monoLarge">
        {output?.sentValue ?? '–'}
      </span>
      {!reason && (
        <span
          className="absolute inset-x-0 bottom-0 h-1 origin-left bg-text"
          style={{ transform: `scaleX(${level})` }}
        />
      )}
    </p>
  )
}
