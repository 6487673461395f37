import { useTranslation } from 'react-i18next'
import { useAppStore } from '../../hooks/useApplication'
import { BracketFrame } from '../ui/BracketFrame'
import { Text } from '../ui/Text'

export function ArticulationPanel() {
  const { t } = useTranslation()
  const articulationSet = useAppStore('performance', (state) => state.articulationSet)
  const technique = useAppStore('performance', (state) => state.technique)
  const isConnected = useAppStore('connection', (state) => state.status === 'connected')

  // One line each: a keyswitch in mid-phrase must not move the meters below.
  return (
    <BracketFrame accessible>
      <Text variant="sectionLabel" color="textMuted" numberOfLines={1}>
        {articulationSet || t('motion.articulation.label')}
      </Text>
      <Text
        variant="heading"
        color={technique && isConnected ? 'text' : 'textSubtle'}
        numberOfLines={1}
        adjustsFontSizeToFit
        minimumFontScale={0.7}
      >
        {technique || t('motion.articulation.empty')}
      </Text>
    </BracketFrame>
  )
}
