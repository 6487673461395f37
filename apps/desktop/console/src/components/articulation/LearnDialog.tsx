import type { TriggerEvent } from '@levare/desktop/src/articulation/trigger'
import { LoaderCircle, Unplug } from 'lucide-react'
import { useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { hostApi, useHostState } from '../../stores/consoleStore'
import { BracketFrame } from '../ui/BracketFrame'
import { Button } from '../ui/Button'
import { Dialog } from '../ui/Dialog'
import { Notice } from '../ui/Notice'

type Props = { techniqueName: string; onLearn: (event: TriggerEvent) => void; onClose: () => void }

export function LearnDialog({ techniqueName, onLearn, onClose }: Props) {
  const { t } = useTranslation()
  const isInputOpen = useHostState(({ midi }) => midi.isAvailable && midi.input.status === 'open')
  const [isListening, setIsListening] = useState(false)

  const acceptTrigger = useEffectEvent((event: TriggerEvent) => {
    onLearn(event)
    onClose()
  })

  useEffect(() => {
    const subscription = hostApi.learnTrigger.subscribe(undefined, {
      onStarted: () => setIsListening(true),
      onData: (event) => acceptTrigger(event),
    })
    return () => subscription.unsubscribe()
  }, [])

  return (
    <Dialog title={t('articulation.learnTitle', { name: techniqueName })} onClose={onClose}>
      <p className="text-textMuted">{t('articulation.learnInstruction')}</p>
      {isInputOpen ? (
        <BracketFrame color="primary">
          <p role="status" className="type-bodyEmphasis flex items-center justify-center gap-3">
            <LoaderCircle className="text-primary motion-safe:animate-spin" />
            {isListening && t('articulation.listening')}
          </p>
        </BracketFrame>
      ) : (
        <Notice icon={Unplug}>{t('articulation.noInput')}</Notice>
      )}
      <Button onClick={onClose}>{t('actions.cancel')}</Button>
    </Dialog>
  )
}
