import { useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { ATTITUDE_AXES, type AttitudeAxis } from '../../theme/axes'
import { Logo } from '../ui/Logo'
import { Text } from '../ui/Text'

type Props = { onFinish: () => void }

const LOGO_SIZE = 96
const DISPLAY_DURATION_MS = 1_400
const STAGGER_MS = 140
const ENTRY = { duration: 520, easing: Easing.out(Easing.back(1.6)) }

const START_POSES = {
  pitch: { x: 0, y: 24, degrees: 60 },
  roll: { x: -110, y: 0, degrees: -120 },
  yaw: { x: 110, y: 0, degrees: 120 },
}

function EnteringShape({ axis, delayMs }: { axis: AttitudeAxis; delayMs: number }) {
  const { x, y, degrees } = START_POSES[axis]
  const displacement = useSharedValue(1)
  const entryStyle = useAnimatedStyle(() => ({
    opacity: 1 - Math.max(0, displacement.get()),
    transform: [
      { translateX: x * displacement.get() },
      { translateY: y * displacement.get() },
      { rotate: `${degrees * displacement.get()}deg` },
    ],
  }))

  useEffect(() => {
    displacement.set(withDelay(delayMs, withTiming(0, ENTRY)))
  }, [displacement, delayMs])

  return (
    <Animated.View style={[StyleSheet.absoluteFill, entryStyle]}>
      <Logo size={LOGO_SIZE} axes={[axis]} />
    </Animated.View>
  )
}

/** The three shapes assemble into the logo. */
export function PairingSuccess({ onFinish }: Props) {
  const { t } = useTranslation()
  const finishAnimation = useEffectEvent(onFinish)
  useAnnouncement(t('pairing.paired'))

  useEffect(() => {
    const timer = setTimeout(() => finishAnimation(), DISPLAY_DURATION_MS)
    return () => clearTimeout(timer)
  }, [])

  return (
    <>
      <View aria-hidden style={styles.logo}>
        {ATTITUDE_AXES.map((axis, index) => (
          <EnteringShape key={axis} axis={axis} delayMs={index * STAGGER_MS} />
        ))}
      </View>
      <Text variant="bodyEmphasis" isCentered>
        {t('pairing.paired')}
      </Text>
    </>
  )
}

const styles = StyleSheet.create({
  logo: { width: LOGO_SIZE, height: LOGO_SIZE, alignSelf: 'center' },
})
