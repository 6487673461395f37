import clsx from 'clsx'
import { AudioLines, Music, Settings, Spline, Wifi } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { NavLink } from 'react-router'
import { useHostState } from '../../stores/consoleStore'
import { Logo } from './Logo'

const DESTINATIONS = [
  { name: 'connect', icon: Wifi },
  { name: 'mappings', icon: Spline },
  { name: 'articulation', icon: Music },
  { name: 'bouncer', icon: AudioLines },
  { name: 'settings', icon: Settings },
] as const

/** Bottom tabs in a narrow window, a sidebar in a wide one. */
export function Navigation() {
  const { t } = useTranslation()
  const hostName = useHostState((state) => state.hostName)
  return (
    <nav className="fixed bottom-0 left-0 z-10 flex w-full border-outline bg-surface max-md:border-t md:top-0 md:w-56 md:flex-col md:gap-1 md:overflow-y-auto md:border-r md:p-4">
      <div className="mt-3 mb-7 flex items-center gap-3 px-1 max-md:hidden">
        <Logo className="size-12" />
        <div className="min-w-0">
          <p className="type-heading">Levare</p>
          <p className="type-detail truncate text-textMuted">{hostName}</p>
        </div>
      </div>
      {DESTINATIONS.map(({ name, icon: Icon }) => (
        <NavLink
          key={name}
          to={`/${name}`}
          className={({ isActive }) =>
            clsx(
              'flex items-center transition-colors',
              'max-md:type-tag max-md:h-16 max-md:flex-auto max-md:flex-col max-md:justify-center max-md:gap-1 max-md:-outline-offset-2 max-[28rem]:normal-case!',
              'md:type-control md:min-h-target md:gap-3 md:rounded-control md:px-3',
              isActive
                ? 'text-primary md:bg-text md:text-background'
                : 'text-textSubtle hover:bg-surfaceVariant active:bg-divider md:text-textMuted',
            )
          }
        >
          <Icon size={22} />
          <span className="max-[23rem]:sr-only">{t(`${name}.title`)}</span>
        </NavLink>
      ))}
    </nav>
  )
}
