import { addBreakOpportunities, formatTime } from '@levare/shared/job'
import { spacing } from '@levare/shared/theme'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { createThemedStyles } from '../../theme/styles'
import { Text } from '../ui/Text'

type Props = { name: string; savedAt?: string }

export function ProjectLine({ name, savedAt }: Props) {
  const { t, i18n } = useTranslation()
  const styles = useStyles()

  return (
    <View accessible style={styles.line}>
      <Text variant="mono" style={styles.name}>
        {addBreakOpportunities(name)}
      </Text>
      {savedAt !== undefined && (
        <Text variant="detail" color="textMuted">
          {t('job.projectSaved', { time: formatTime(savedAt, i18n.language) })}
        </Text>
      )}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginTop: spacing.xs,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  name: { maxWidth: '100%' },
}))
