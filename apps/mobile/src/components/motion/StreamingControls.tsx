import { MIN_TOUCH_TARGET, spacing } from '@levare/shared/theme'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, View } from 'react-native'
import { useAppStore } from '../../hooks/useApplication'
import { usePreference } from '../../hooks/usePreference'
import { useWindowClass } from '../../hooks/useWindowClass'
import { selectStyles } from '../../theme/styles'
import { ScreenFooter } from '../layout/ScreenFooter'
import { Button } from '../ui/Button'
import { CrosshairIcon, PlayIcon, SquareIcon } from '../ui/icons'
import { Text } from '../ui/Text'
import { Toggle } from '../ui/Toggle'

function StreamingButton() {
  const { t } = useTranslation()
  const { isShort } = useWindowClass()
  const { streamingStatus, sensorStatus, startStreaming, stopStreaming } = useAppStore(
    'motion',
    (state) => state,
  )
  const isConnected = useAppStore('connection', (state) => state.status === 'connected')

  if (streamingStatus === 'streaming' || streamingStatus === 'waiting') {
    return (
      <Button
        isLarge={!isShort}
        variant="danger"
        icon={SquareIcon}
        label={t('motion.stop')}
        onPress={stopStreaming}
      />
    )
  }
  return (
    <Button
      isLarge={!isShort}
      variant="primary"
      icon={PlayIcon}
      label={t(streamingStatus === 'paused' ? 'motion.resume' : 'motion.start')}
      isDisabled={!isConnected || sensorStatus === 'unavailable'}
      onPress={startStreaming}
    />
  )
}

export function StreamingControls() {
  const { t } = useTranslation()
  const { isNarrow } = useWindowClass()
  const recenterOrigin = useAppStore('motion', (state) => state.recenterOrigin)
  const [holdToSend, setHoldToSend] = usePreference('holdToSend')

  return (
    <ScreenFooter>
      <View style={styles.row}>
        <Button
          icon={isNarrow ? undefined : CrosshairIcon}
          label={t('motion.recenter')}
          onPress={recenterOrigin}
          style={styles.recenter}
        />
        <Pressable
          role="switch"
          aria-checked={holdToSend}
          onPress={() => setHoldToSend(!holdToSend)}
          style={({ pressed }) => selectStyles(styles, 'holdSwitch', { pressed })}
        >
          <Text variant="control" style={styles.holdLabel}>
            {t('motion.holdToSend')}
          </Text>
          <Toggle isOn={holdToSend} />
        </Pressable>
      </View>
      <StreamingButton />
    </ScreenFooter>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  recenter: { flexGrow: 1 },
  holdSwitch: {
    maxWidth: '100%',
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginLeft: 'auto',
    paddingLeft: spacing.xs,
  },
  holdLabel: { flexShrink: 1 },
  pressed: { opacity: 0.6 },
})
