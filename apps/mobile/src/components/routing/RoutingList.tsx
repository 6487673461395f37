import { createRoutingSearch } from '@levare/shared/job'
import type { BounceRouting } from '@levare/shared/protocol'
import { spacing } from '@levare/shared/theme'
import { useDeferredValue, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { ScreenBody } from '../layout/ScreenBody'
import { Button } from '../ui/Button'
import { EmptyState } from '../ui/EmptyState'
import { Icon } from '../ui/Icon'
import { IconButton } from '../ui/IconButton'
import { CircleXIcon, SearchIcon, TriangleAlertIcon } from '../ui/icons'
import { Notice } from '../ui/Notice'
import { Text } from '../ui/Text'
import { TextField } from '../ui/TextField'
import { VirtualList } from '../ui/VirtualList'
import { RoutingIllustration } from './RoutingIllustration'
import { RoutingRow } from './RoutingRow'

type Props = { routing: BounceRouting }

export function RoutingList({ routing: { entries, totalCount } }: Props) {
  const { t } = useTranslation()
  const [searchText, setSearchText] = useState('')
  const query = useDeferredValue(searchText.trim())
  const searchEntries = useMemo(() => createRoutingSearch(entries), [entries])
  const matches = useMemo(() => searchEntries(query), [searchEntries, query])

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <View style={styles.header}>
        <TextField
          label={t('job.routing.search')}
          isLabelHidden
          placeholder={t('job.routing.search')}
          value={searchText}
          autoCapitalize="none"
          returnKeyType="search"
          leading={<Icon icon={SearchIcon} />}
          trailing={
            searchText !== '' && (
              <IconButton
                icon={CircleXIcon}
                color="textSubtle"
                size={20}
                label={t('routing.clearSearch')}
                onPress={() => setSearchText('')}
              />
            )
          }
          onChangeText={setSearchText}
        />
        {totalCount !== undefined && (
          <Notice
            icon={TriangleAlertIcon}
            message={t('routing.truncated', { shownCount: entries.length, totalCount })}
          />
        )}
        <Text aria-live="polite" variant="sectionLabel" color="textMuted">
          {query === ''
            ? t('job.routing.trackCount', { count: entries.length })
            : t('job.routing.matchCount', { matchCount: matches.length, count: entries.length })}
        </Text>
      </View>
      {matches.length > 0 ? (
        <VirtualList
          items={matches}
          scrollResetKey={query}
          renderRow={(entry) => <RoutingRow entry={entry} query={query} />}
        />
      ) : (
        <ScreenBody>
          <EmptyState
            illustration={<RoutingIllustration />}
            title={t('routing.noMatch.title')}
            message={t('routing.noMatch.message', { query })}
          >
            <Button label={t('routing.noMatch.action')} onPress={() => setSearchText('')} />
          </EmptyState>
        </ScreenBody>
      )}
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
})
