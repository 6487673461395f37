import { spacing } from '@levare/shared/theme'
import type { Ref } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View, type TextInput } from 'react-native'
import { useAppStore } from '../../hooks/useApplication'
import { Button } from '../ui/Button'
import { RefreshCwIcon } from '../ui/icons'
import { InlineError } from '../ui/InlineError'
import { LoadingShapes } from '../ui/LoadingShapes'
import { Text } from '../ui/Text'
import { CodeForm } from './CodeForm'
import { LockCountdown } from './LockCountdown'
import { PairingSuccess } from './PairingSuccess'

type Props = { inputRef: Ref<TextInput>; onFinish: () => void }

function StepContent({ inputRef, onFinish }: Props) {
  const { t } = useTranslation()
  const { step, submitCode, retryPairing } = useAppStore('pairing', (state) => state)

  switch (step.name) {
    case 'idle':
    case 'connecting':
      return (
        <>
          <LoadingShapes size={28} />
          <Text color="textMuted" isCentered>
            {t('pairing.connecting')}
          </Text>
        </>
      )
    case 'codeEntry':
      return (
        <CodeForm
          inputRef={inputRef}
          remainingAttempts={step.remainingAttempts}
          onSubmit={submitCode}
        />
      )
    case 'checking':
      return <CodeForm inputRef={inputRef} isChecking onSubmit={submitCode} />
    case 'locked':
      return <LockCountdown unlockAtMs={step.unlockAtMs} />
    case 'failed':
      return (
        <>
          <InlineError message={t(`pairing.failures.${step.reason}`)} />
          <Button
            variant="primary"
            icon={RefreshCwIcon}
            label={t('common.retry')}
            onPress={retryPairing}
          />
        </>
      )
    case 'paired':
      return <PairingSuccess onFinish={onFinish} />
  }
}

export function PairingStepView(props: Props) {
  return (
    <View style={styles.container}>
      <StepContent {...props} />
    </View>
  )
}

const styles = StyleSheet.create({
  // One height for every step, so that the sheet does not resize between them.
  container: { minHeight: 136, justifyContent: 'center', gap: spacing.lg },
})
