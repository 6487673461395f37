import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useAppStore } from '../../hooks/useApplication'
import { Button } from '../ui/Button'
import { ConfirmationSheet } from '../ui/ConfirmationSheet'
import { TrashIcon } from '../ui/icons'
import { Section } from '../ui/Section'

export function HostsSection() {
  const { t } = useTranslation()
  const hostCount = useAppStore('hosts', (state) => state.savedHosts.length)
  const forgetAllHosts = useAppStore('hosts', (state) => state.forgetAllHosts)
  const [isConfirming, setIsConfirming] = useState(false)

  function answerConfirmation(isConfirmed: boolean) {
    setIsConfirming(false)
    if (isConfirmed) forgetAllHosts()
  }

  return (
    <>
      <Section
        title={t('settings.sections.hosts')}
        footnote={t('settings.savedHostCount', { count: hostCount })}
      >
        <Button
          variant="dangerOutline"
          icon={TrashIcon}
          label={t('settings.forgetAll.action')}
          isDisabled={hostCount === 0}
          onPress={() => setIsConfirming(true)}
        />
      </Section>
      {isConfirming && (
        <ConfirmationSheet
          text={t('settings.forgetAll', { returnObjects: true })}
          onAnswer={answerConfirmation}
        />
      )}
    </>
  )
}
