import type { ConsoleState } from '@levare/desktop/src/console/consoleState'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useHostState } from '../../stores/consoleStore'
import { Badge } from '../ui/Badge'
import { HostNotices } from './HostNotices'

const STATUS_TONES = { streaming: 'primary', connected: 'success', noPhone: 'neutral' } as const

function selectPhoneStatus({ motion, phones }: ConsoleState) {
  if (motion.deviceName !== null) return 'streaming'
  return phones.some((phone) => phone.isConnected) ? 'connected' : 'noPhone'
}

type Props = {
  title: string
  subtitle: string
  /** The second column of a wide window. It follows `children` in a narrow one. */
  aside: ReactNode
  children: ReactNode
}

export function Page({ title, subtitle, aside, children }: Props) {
  const { t } = useTranslation()
  const status = useHostState(selectPhoneStatus)
  return (
    <div className="@container mx-auto flex max-w-7xl flex-col gap-6 p-4 md:p-8">
      <title>{`${title} · Levare Desktop`}</title>
      <header className="flex flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <h1 className="type-title">{title}</h1>
        <div role="status" className="flex">
          <Badge tone={STATUS_TONES[status]}>{t(`status.${status}`)}</Badge>
        </div>
        <p className="type-detail w-full wrap-anywhere text-textMuted">{subtitle}</p>
      </header>
      <HostNotices />
      <div className="grid grid-cols-1 gap-x-8 gap-y-6 @4xl:grid-cols-[minmax(0,1fr)_21rem]">
        <div className="@container flex flex-col gap-6">{children}</div>
        <div className="flex flex-col gap-6">{aside}</div>
      </div>
    </div>
  )
}
