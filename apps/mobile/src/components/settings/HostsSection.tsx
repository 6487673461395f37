import { useTranslation } from 'react-i18next'
import { useAppStore } from '../../hooks/useApplication'
import { Button } from '../ui/Button'
import { TrashIcon } from '../ui/icons'
import { Section } from '../ui/Section'

type Props = { onForgetAll: () => void }

export function HostsSection({ onForgetAll }: Props) {
  const { t } = useTranslation()
  const hostCount = useAppStore('hosts', (state) => state.savedHosts.length)

  return (
    <Section
      title={t('settings.sections.hosts')}
      footnote={t('settings.savedHostCount', { count: hostCount })}
    >
      <Button
        variant="dangerOutline"
        icon={TrashIcon}
        label={t('settings.forgetAll.action')}
        isDisabled={hostCount === 0}
        onPress={onForgetAll}
      />
    </Section>
  )
}
