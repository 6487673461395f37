import { StyleSheet } from 'react-native'
import { Icon } from '../ui/Icon'
import { ChevronDownIcon, ChevronUpIcon } from '../ui/icons'
import { ListRow, ROW_INSET } from '../ui/ListRow'
import { Text } from '../ui/Text'

type Props = {
  license: { name: string; spdxId: string; text: string }
  isExpanded: boolean
  onPress: () => void
}

export function LicenseRow({ license, isExpanded, onPress }: Props) {
  return (
    <>
      <ListRow
        aria-expanded={isExpanded}
        title={license.name}
        detail={license.spdxId}
        trailing={<Icon icon={isExpanded ? ChevronUpIcon : ChevronDownIcon} color="textSubtle" />}
        onPress={onPress}
      />
      {isExpanded && (
        <Text variant="detail" color="textMuted" style={styles.text}>
          {license.text}
        </Text>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: ROW_INSET, paddingBottom: ROW_INSET },
})
