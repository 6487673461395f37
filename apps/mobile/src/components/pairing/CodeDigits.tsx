import { PAIRING_CODE_LENGTH } from '@levare/shared/protocol'
import { fontFamilies, OUTLINE_WIDTH, radii, spacing } from '@levare/shared/theme'
import { View } from 'react-native'
import { createThemedStyles, selectStyles } from '../../theme/styles'
import { Text } from '../ui/Text'

type Props = { code: string }

export function CodeDigits({ code }: Props) {
  const styles = useStyles()

  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: PAIRING_CODE_LENGTH }, (_, index) => (
        <View
          key={index}
          style={selectStyles(styles, 'cell', {
            active: index === code.length,
            groupStart: index === PAIRING_CODE_LENGTH / 2,
          })}
        >
          {index === code.length ? (
            <View style={styles.caret} />
          ) : (
            <Text variant="title" style={styles.digit}>
              {code[index]}
            </Text>
          )}
        </View>
      ))}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: 6 },
  cell: {
    flex: 1,
    height: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: OUTLINE_WIDTH,
    borderRadius: radii.control,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  active: { borderColor: colors.primary },
  groupStart: { marginLeft: spacing.sm },
  caret: { width: OUTLINE_WIDTH, height: 26, backgroundColor: colors.primary },
  digit: { fontFamily: fontFamilies.sans },
}))
