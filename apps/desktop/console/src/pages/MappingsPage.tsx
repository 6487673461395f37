import { getActivePreset } from '@levare/desktop/src/settings/settings'
import { CameraOff } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { Page } from '../components/layout/Page'
import { LiveInputs } from '../components/mappings/LiveInputs'
import { MappingList } from '../components/mappings/MappingList'
import { PresetBar } from '../components/mappings/PresetBar'
import { Notice } from '../components/ui/Notice'
import { updateItem } from '../lib/collections'
import { updatePreferences, useHostState, usePreferences } from '../stores/consoleStore'

export function MappingsPage() {
  const { t } = useTranslation()
  const preferences = usePreferences()
  const deviceName = useHostState((state) => state.motion.deviceName)
  const mode = useHostState((state) => state.motion.mode)
  const tracking = useHostState((state) => state.motion.inputs.tracking ?? 'normal')
  const { presets } = preferences
  const preset = getActivePreset(preferences)
  const subtitle =
    deviceName === null ? t('mappings.notStreaming') : `${deviceName} · ${t(`modes.${mode}`)}`

  return (
    <Page title={t('mappings.title')} subtitle={subtitle} aside={<LiveInputs />}>
      {deviceName !== null && tracking !== 'normal' && (
        <Notice icon={CameraOff}>{t('mappings.trackingLost')}</Notice>
      )}
      <PresetBar presets={presets} activePreset={preset} />
      <MappingList
        key={preset.id}
        preset={preset}
        onChange={(changes) =>
          updatePreferences({ presets: updateItem(presets, preset.id, changes) })
        }
      />
    </Page>
  )
}
