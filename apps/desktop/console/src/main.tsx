import { StrictMode } from 'react'
import { createRoot } from 'react-dom/client'
import { createBrowserRouter, Navigate, RouterProvider } from 'react-router'
import { ConsoleFrame } from './components/layout/ConsoleFrame'
import { RenderError } from './components/layout/RenderError'
import { initializeI18n } from './i18n/i18n'
import { ArticulationPage } from './pages/ArticulationPage'
import { BouncerPage } from './pages/BouncerPage'
import { ConnectPage } from './pages/ConnectPage'
import { MappingsPage } from './pages/MappingsPage'
import { SettingsPage } from './pages/SettingsPage'
import { useHostState, watchHostState } from './stores/consoleStore'

function StartRedirect() {
  const hasPairedPhone = useHostState((state) => state.phones.length > 0)
  return <Navigate to={hasPairedPhone ? '/mappings' : '/connect'} replace />
}

const router = createBrowserRouter([
  {
    Component: ConsoleFrame,
    ErrorBoundary: RenderError,
    children: [
      { path: 'connect', Component: ConnectPage },
      { path: 'mappings', Component: MappingsPage },
      { path: 'articulation', Component: ArticulationPage },
      { path: 'bouncer', Component: BouncerPage },
      { path: 'settings', Component: SettingsPage },
      { path: '*', Component: StartRedirect },
    ],
  },
])

const container = document.getElementById('root')
if (!container) throw new Error('index.html has no #root element')

initializeI18n()
watchHostState()
createRoot(container).render(
  <StrictMode>
    <RouterProvider router={router} />
  </StrictMode>,
)
