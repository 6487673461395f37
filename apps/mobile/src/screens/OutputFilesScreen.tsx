import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { OutputRow } from '../components/bouncer/OutputRow'
import { Screen } from '../components/layout/Screen'
import { StackHeader } from '../components/layout/StackHeader'
import { VirtualList } from '../components/ui/VirtualList'
import { useAppStore } from '../hooks/useApplication'
import { useAppNavigation } from '../navigation/routes'

export function OutputFilesScreen() {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const job = useAppStore('bounce', (state) => state.job)
  const outputs = useAppStore('bounce', (state) => state.routing?.outputs)

  // A new job or another host clears the files that this screen was opened for.
  useEffect(() => {
    if (!outputs) navigation.goBack()
  }, [outputs, navigation])

  return (
    <Screen>
      <StackHeader title={t('job.outputs.title')} />
      {job && outputs && (
        <VirtualList
          items={outputs}
          renderRow={(output) => <OutputRow job={job} output={output} />}
        />
      )}
    </Screen>
  )
}
