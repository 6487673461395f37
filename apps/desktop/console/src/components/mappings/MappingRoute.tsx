import type { Mapping } from '@levare/desktop/src/mapping/mapping'
import { ArrowRight } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { AxisShape } from './AxisShape'

type Props = { mapping: Mapping }

export function MappingRoute({ mapping: { source, target } }: Props) {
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
