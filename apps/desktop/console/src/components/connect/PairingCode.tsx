import clsx from 'clsx'
import { LockOpen } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { useCurrentTime } from '../../hooks/useCurrentTime'
import { hostApi, trackRequest, useHostState } from '../../stores/consoleStore'
import { BracketFrame } from '../ui/BracketFrame'
import { Button } from '../ui/Button'

const STATUS_COLORS = {
  ready: 'warning',
  requested: 'primary',
  locked: 'danger',
  disabled: 'danger',
} as const

function LockCountdown({ unlockAtMs }: { unlockAtMs: number }) {
  const { t } = useTranslation()
  const seconds = Math.max(0, Math.ceil((unlockAtMs - useCurrentTime()) / 1_000))
  return <span role="timer">{t('connect.countdown', { seconds })}</span>
}

export function PairingCode() {
  const { t } = useTranslation()
  const hostName = useHostState((state) => state.hostName)
  const pairing = useHostState((state) => state.pairing)
  const isReady = pairing.status === 'ready'
  const status = isReady && pairing.requestingDeviceName !== null ? 'requested' : pairing.status
  const digits = [...pairing.code]

  return (
    <BracketFrame color={STATUS_COLORS[status]} className="flex flex-col gap-4 @lg:p-8">
      <div aria-live="polite">
        <p className="type-sectionLabel mb-1 text-textMuted">{t('connect.code')}</p>
        <h2 className="type-heading">
          {t(`connect.${status}`, { name: pairing.requestingDeviceName })}
        </h2>
      </div>
      <div
        role="img"
        aria-label={`${t('connect.code')} ${digits.join(' ')}`}
        aria-hidden={!isReady}
        className="type-monoLarge flex max-w-xl gap-1.5 @lg:gap-2"
      >
        {digits.map((digit, index) => (
          <span
            key={index}
            className={clsx(
              'grid aspect-5/6 flex-1 place-items-center rounded-control border text-3xl nth-3:mr-2 @lg:text-6xl @lg:nth-3:mr-4',
              isReady
                ? 'border-outline bg-surface'
                : 'border-divider bg-surfaceVariant text-textSubtle',
            )}
          >
            {isReady ? digit : '–'}
          </span>
        ))}
      </div>
      <p className="text-textMuted">
        {t(`connect.${status}Hint`, { hostName })}{' '}
        {pairing.unlockAtMs !== null && <LockCountdown unlockAtMs={pairing.unlockAtMs} />}
      </p>
      {!isReady && (
        <Button
          variant="primary"
          icon={LockOpen}
          className="self-start"
          onClick={() => trackRequest(hostApi.enablePairing.mutate())}
        >
          {t('connect.enable')}
        </Button>
      )}
    </BracketFrame>
  )
}
