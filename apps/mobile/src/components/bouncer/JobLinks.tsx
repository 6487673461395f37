import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { useAppStore } from '../../hooks/useApplication'
import { useAppNavigation } from '../../navigation/routes'
import { useColors } from '../../theme/useColors'
import { Icon } from '../ui/Icon'
import { ArrowUpRightIcon, FolderOpenIcon, RouteIcon } from '../ui/icons'
import { LinkRow } from '../ui/LinkRow'
import { List } from '../ui/List'
import { ListRow } from '../ui/ListRow'

export function JobLinks() {
  const { t } = useTranslation()
  const colors = useColors()
  const navigation = useAppNavigation()
  const { routing, isCurrent, pendingRequest, exportDirectoryResult, openExportDirectory } =
    useAppStore('bounce', (state) => state)
  const resultText = exportDirectoryResult
    ? t(`bouncer.exportDirectory.${exportDirectoryResult}`)
    : undefined
  useAnnouncement(resultText)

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
      <ListRow
        leading={<Icon icon={FolderOpenIcon} color="primary" />}
        title={t('bouncer.exportDirectory.open')}
        detail={resultText}
        detailColor={exportDirectoryResult === 'failed' ? 'dangerText' : 'success'}
        trailing={
          pendingRequest === 'openExportDirectory' ? (
            <ActivityIndicator aria-hidden color={colors.textSubtle} />
          ) : (
            <Icon icon={ArrowUpRightIcon} color="textSubtle" />
          )
        }
        isDisabled={!isCurrent}
        onPress={openExportDirectory}
      />
    </List>
  )
}
