import { spacing } from '@levare/shared/theme'
import { StyleSheet, View } from 'react-native'
import Svg, { Path, Rect } from 'react-native-svg'
import { useColors } from '../../theme/useColors'
import { LoadingShapes } from '../ui/LoadingShapes'

type Props = { link: 'searching' | 'missing' | 'blocked' }

/** A phone, a desktop that is not there yet, and the state of the link between them. */
export function LinkIllustration({ link }: Props) {
  const colors = useColors()

  return (
    <View style={styles.row}>
      <Svg width={48} height={72}>
        <Rect
          x={7}
          y={5}
          width={34}
          height={62}
          rx={7}
          fill={colors.primary}
          transform="rotate(-10 24 36)"
        />
      </Svg>
      {link === 'searching' ? (
        <LoadingShapes />
      ) : (
        <Svg width={56} height={24}>
          {link === 'missing' && (
            <Path d="M2 12h52" stroke={colors.warning} strokeWidth={4} strokeDasharray="4 8" />
          )}
          {link === 'blocked' && (
            <Path d="M19 3l18 18M37 3 19 21" stroke={colors.danger} strokeWidth={4} />
          )}
        </Svg>
      )}
      <Svg width={82} height={72} fill="none" stroke={colors.textSubtle} strokeWidth={2}>
        <Rect x={2} y={4} width={78} height={52} rx={5} strokeDasharray="6 5" />
        <Path d="M27 68h28" />
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
})
