import { spacing } from '@levare/shared/theme'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useAppStore } from '../../hooks/useApplication'
import { usePreference } from '../../hooks/usePreference'
import { useWindowClass } from '../../hooks/useWindowClass'
import { AxisMeters } from './AxisMeters'
import { HoldPad } from './HoldPad'
import { Indicators } from './Indicators'
import { useSharedReading } from './useReading'

type Props = { children?: ReactNode }

/** The indicators and bars, above `children`. With "Hold to send" they become the touch pad. */
export function LiveMeters({ children }: Props) {
  const reading = useSharedReading()
  const mode = useAppStore('motion', (state) => state.activeMode)
  const isStreaming = useAppStore('motion', (state) => state.streamingStatus === 'streaming')
  const [holdToSend] = usePreference('holdToSend')
  const { isVeryShort } = useWindowClass()
  const isPad = holdToSend && isStreaming
  // A held pad cannot scroll, so where not everything fits, the CC values take precedence.
  const hasBars = !(isPad && isVeryShort)

  const meters = (
    <View style={styles.meters}>
      <Indicators mode={mode} reading={reading} />
      {hasBars && <AxisMeters mode={mode} reading={reading} />}
      {children && <View style={styles.below}>{children}</View>}
    </View>
  )

  return isPad ? <HoldPad>{meters}</HoldPad> : meters
}

const styles = StyleSheet.create({
  meters: { flexGrow: 1 },
  below: { paddingTop: spacing.sm },
})
