import { createRoutingSearch } from '@levare/shared/job'
import type { BounceRouting } from '@levare/shared/protocol'
import { ArrowRight, CornerDownRight, Route } from 'lucide-react'
import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { TextField } from '../ui/TextField'
import { Disclosure } from './Disclosure'
import { HighlightedText } from './HighlightedText'

const MAX_ROW_COUNT = 100

type Props = { routing: BounceRouting }

export function RoutingMap({ routing: { entries, totalCount = entries.length } }: Props) {
  const { t } = useTranslation()
  const [query, setQuery] = useState('')
  const searchEntries = useMemo(() => createRoutingSearch(entries), [entries])
  if (entries.length === 0) return null

  const matches = searchEntries(query)
  const rows = matches.slice(0, MAX_ROW_COUNT)

  return (
    <Disclosure
      icon={<Route className="w-6.5 text-primary" size={22} />}
      title={t('job.routing.title')}
      summary={t('job.routing.trackCount', { count: totalCount })}
    >
      <div className="flex flex-col gap-2 p-4">
        <TextField
          label={t('job.routing.search')}
          value={query}
          onChange={(event) => setQuery(event.target.value)}
        />
        <p role="status" className="type-detail text-textMuted">
          {t('job.routing.matchCount', { matchCount: matches.length, count: totalCount })}
          {matches.length > MAX_ROW_COUNT &&
            ` · ${t('bouncer.rowLimit', { rowCount: MAX_ROW_COUNT })}`}
        </p>
      </div>
      {rows.map(({ source, destination, outputName }, index) => (
        <div key={index} className="px-4 py-2.5 wrap-anywhere">
          <p className="type-control flex flex-wrap items-center gap-x-2">
            <HighlightedText text={source} query={query} />
            <ArrowRight size={16} className="text-textMuted" />
            <span className="type-detail rounded-badge bg-surfaceVariant px-2">
              <HighlightedText text={destination || t('job.routing.notRouted')} query={query} />
            </span>
          </p>
          <p className="type-mono mt-1 flex gap-2 text-textMuted">
            <CornerDownRight size={16} className="text-primary" />
            <HighlightedText text={outputName || t('job.routing.notExported')} query={query} />
          </p>
        </div>
      ))}
    </Disclosure>
  )
}
