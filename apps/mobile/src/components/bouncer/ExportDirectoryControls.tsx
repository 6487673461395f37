import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { useAppStore } from '../../hooks/useApplication'
import { useColors } from '../../theme/useColors'
import { Button } from '../ui/Button'
import { Icon } from '../ui/Icon'
import { ArrowUpRightIcon, FolderOpenIcon } from '../ui/icons'
import { ListRow } from '../ui/ListRow'
import { Text } from '../ui/Text'

function useExportDirectoryRequest() {
  const { t } = useTranslation()
  const bounce = useAppStore('bounce', (state) => state)
  const result = bounce.exportDirectoryResult
  const resultText = result ? t(`bouncer.exportDirectory.${result}`) : undefined
  useAnnouncement(resultText)

  return {
    label: t('bouncer.exportDirectory.open'),
    resultText,
    resultColor: result === 'failed' ? 'dangerText' : 'success',
    isPending: bounce.pendingRequest === 'openExportDirectory',
    isDisabled: !bounce.isCurrent,
    openDirectory: bounce.openExportDirectory,
  } as const
}

export function ExportDirectoryRow() {
  const colors = useColors()
  const request = useExportDirectoryRequest()

  return (
    <ListRow
      leading={<Icon icon={FolderOpenIcon} color="primary" />}
      title={request.label}
      detail={request.resultText}
      detailColor={request.resultColor}
      trailing={
        request.isPending ? (
          <ActivityIndicator aria-hidden color={colors.textSubtle} />
        ) : (
          <Icon icon={ArrowUpRightIcon} color="textSubtle" />
        )
      }
      isDisabled={request.isDisabled}
      onPress={request.openDirectory}
    />
  )
}

export function ExportDirectoryButton() {
  const request = useExportDirectoryRequest()

  return (
    <>
      {request.resultText !== undefined && (
        <Text variant="detail" color={request.resultColor} isCentered>
          {request.resultText}
        </Text>
      )}
      <Button
        variant="primary"
        icon={FolderOpenIcon}
        label={request.label}
        isDisabled={request.isDisabled}
        isLoading={request.isPending}
        onPress={request.openDirectory}
      />
    </>
  )
}
