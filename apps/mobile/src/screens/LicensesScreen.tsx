import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Screen } from '../components/layout/Screen'
import { StackHeader } from '../components/layout/StackHeader'
import { LicenseRow } from '../components/settings/LicenseRow'
import licenses from '../components/settings/licenses.json'
import { VirtualList } from '../components/ui/VirtualList'

export function LicensesScreen() {
  const { t } = useTranslation()
  const [expandedName, setExpandedName] = useState<string | null>(null)

  return (
    <Screen>
      <StackHeader title={t('settings.licenses')} />
      <VirtualList
        items={licenses}
        renderRow={(license) => (
          <LicenseRow
            license={license}
            isExpanded={license.name === expandedName}
            onPress={() => setExpandedName(license.name === expandedName ? null : license.name)}
          />
        )}
      />
    </Screen>
  )
}
