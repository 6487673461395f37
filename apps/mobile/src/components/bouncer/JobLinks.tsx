import { useTranslation } from 'react-i18next'
import { useAppStore } from '../../hooks/useApplication'
import { useAppNavigation } from '../../navigation/routes'
import { RouteIcon } from '../ui/icons'
import { LinkRow } from '../ui/LinkRow'
import { List } from '../ui/List'
import { ExportDirectoryRow } from './ExportDirectoryControls'

export function JobLinks() {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const { job, routing } = useAppStore('bounce', (state) => state)

  return (
    <List>
      <LinkRow
        icon={RouteIcon}
        title={t('job.routing.title')}
        value={
          routing
            ? t('job.routing.trackCount', { count: routing.totalCount ?? routing.entries.length })
            : undefined
        }
        onPress={() => navigation.navigate('RoutingMap')}
      />
      {/* After a run this is the pinned action. */}
      {job?.phase !== 'completed' && <ExportDirectoryRow />}
    </List>
  )
}
