import { radii, spacing } from '@levare/shared/theme'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { createThemedStyles } from '../../theme/styles'
import { Icon } from '../ui/Icon'
import { MonitorIcon, StarIcon } from '../ui/icons'
import { ROW_INSET } from '../ui/ListRow'
import { Text } from '../ui/Text'

type Props = { name: string; detail: string; isFavorite?: boolean; accessory: ReactNode }

const ICON_TILE_SIZE = 40

/** The distance from the row's inset to its name. */
export const HOST_NAME_OFFSET = ICON_TILE_SIZE + ROW_INSET

/** The content of a host row. The accessory moves below a name that leaves it no room. */
export function HostSummary({ name, detail, isFavorite, accessory }: Props) {
  const styles = useStyles()

  return (
    <View style={styles.row}>
      <View style={styles.iconTile}>
        <Icon icon={MonitorIcon} size={22} />
      </View>
      <View style={styles.content}>
        <View style={styles.texts}>
          <View style={styles.nameLine}>
            <Text variant="bodyEmphasis" style={styles.name}>
              {name}
            </Text>
            {isFavorite && <Icon icon={StarIcon} size={14} />}
          </View>
          <Text variant="detail" color="textMuted">
            {detail}
          </Text>
        </View>
        {accessory}
      </View>
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: ROW_INSET,
    paddingHorizontal: ROW_INSET,
    paddingVertical: spacing.md,
  },
  iconTile: {
    width: ICON_TILE_SIZE,
    height: ICON_TILE_SIZE,
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceVariant,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  texts: { maxWidth: '100%' },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1 },
}))
