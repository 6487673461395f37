import { spacing } from '@levare/shared/theme'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useAppStore } from '../../hooks/useApplication'
import { useWindowClass } from '../../hooks/useWindowClass'
import { BracketFrame } from '../ui/BracketFrame'
import { Text } from '../ui/Text'

export function ArticulationPanel() {
  const { t } = useTranslation()
  const articulationSet = useAppStore('performance', (state) => state.articulationSet)
  const technique = useAppStore('performance', (state) => state.technique)
  const isConnected = useAppStore('connection', (state) => state.status === 'connected')
  const { isVeryShort, hasLargeText } = useWindowClass()
  const isInline = isVeryShort && !hasLargeText

  // One line each: a keyswitch in mid-phrase must not move the meters below.
  return (
    <BracketFrame accessible style={isInline && styles.inlineFrame}>
      <Text
        variant="sectionLabel"
        color="textMuted"
        numberOfLines={1}
        style={isInline && styles.inlineSet}
      >
        {articulationSet || t('motion.articulation.label')}
      </Text>
      <Text
        variant={isInline ? 'bodyEmphasis' : 'heading'}
        color={technique && isConnected ? 'text' : 'textSubtle'}
        numberOfLines={1}
        adjustsFontSizeToFit
        minimumFontScale={0.7}
        style={isInline && styles.inlineTechnique}
      >
        {technique || t('motion.articulation.empty')}
      </Text>
    </BracketFrame>
  )
}

const styles = StyleSheet.create({
  inlineFrame: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
  },
  inlineSet: { maxWidth: '45%' },
  inlineTechnique: { flexShrink: 1 },
})
