import { DEFAULT_MAX_TEXT_SCALE, textVariants } from '@levare/shared/theme'
import type { ComponentProps } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Icon } from './Icon'

/** An icon centered on the first line of the detail text beside it, at any text size. */
export function FirstLineIcon(props: ComponentProps<typeof Icon>) {
  const { fontScale } = useWindowDimensions()
  const height = textVariants.detail.lineHeight * Math.min(fontScale, DEFAULT_MAX_TEXT_SCALE)

  return (
    <View style={[styles.line, { height }]}>
      <Icon {...props} />
    </View>
  )
}

const styles = StyleSheet.create({
  line: { alignSelf: 'flex-start', justifyContent: 'center' },
})
