import { useEffect } from 'react'
import type { FallbackProps } from 'react-error-boundary'
import { useTranslation } from 'react-i18next'
import { Screen } from '../components/layout/Screen'
import { ScreenBody } from '../components/layout/ScreenBody'
import { Button } from '../components/ui/Button'
import { EmptyState } from '../components/ui/EmptyState'
import { RefreshCwIcon } from '../components/ui/icons'
import { Logo } from '../components/ui/Logo'
import { useAppStore } from '../hooks/useApplication'

export function RenderErrorScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation()
  const stopStreaming = useAppStore('motion', (state) => state.stopStreaming)

  // This screen has no Stop button.
  useEffect(() => stopStreaming(), [stopStreaming])

  return (
    <Screen>
      <ScreenBody isCentered>
        <EmptyState
          illustration={<Logo size={84} />}
          title={t('common.renderError.title')}
          message={t('common.renderError.message')}
        >
          <Button
            variant="primary"
            icon={RefreshCwIcon}
            label={t('common.renderError.action')}
            onPress={resetErrorBoundary}
          />
        </EmptyState>
      </ScreenBody>
    </Screen>
  )
}
