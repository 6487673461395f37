import { addBreakOpportunities, splitByMatches } from '@levare/shared/job'
import type { ColorToken, TextVariant } from '@levare/shared/theme'
import { createThemedStyles } from '../../theme/styles'
import { Text } from '../ui/Text'

type Props = { text: string; query: string; variant: TextVariant; color?: ColorToken }

export function HighlightedText({ text, query, variant, color }: Props) {
  const styles = useStyles()

  return (
    <Text variant={variant} color={color} style={styles.text}>
      {splitByMatches(text, query).map((part, index) =>
        part.isMatch ? (
          <Text
            key={index}
            testID="search-match"
            variant={variant}
            color="onWarning"
            style={styles.match}
          >
            {addBreakOpportunities(part.text)}
          </Text>
        ) : (
          addBreakOpportunities(part.text)
        ),
      )}
    </Text>
  )
}

const useStyles = createThemedStyles((colors) => ({
  text: { flexShrink: 1 },
  match: { backgroundColor: colors.warning },
}))
