import { useState } from 'react'
import { FAKE_PAIRING_CODE } from '../../fakehost/fakeHostIdentity'
import { deviceModels } from '../deviceModels'
import type { PreviewHandle } from '../phone/previewHandle'
import { SelectControl } from './controls'
import { DeviceFrame } from './DeviceFrame'
import { HostPanels } from './HostPanels'
import { MovementPanel } from './MovementPanel'
import { NotificationsPanel } from './NotificationsPanel'
import { PhonePanel } from './PhonePanel'

const MODEL_OPTIONS = Object.fromEntries(
  Object.values(deviceModels).map((model) => [model.label, model]),
)

export function Workbench() {
  const [model, setModel] = useState(deviceModels.phone)
  const [preview, setPreview] = useState<PreviewHandle>()

  return (
    <main>
      <DeviceFrame model={model} onLoad={setPreview} />
      <aside>
        <header>
          <h1>Levare preview</h1>
          <p>
            The app on a simulated phone, with a fake desktop host. Pair with{' '}
            <code>{FAKE_PAIRING_CODE}</code>.
          </p>
          <SelectControl
            label="Device"
            options={MODEL_OPTIONS}
            defaultOption={deviceModels.phone.label}
            onChange={setModel}
          />
        </header>
        {preview && (
          <div className="panels">
            <MovementPanel device={preview.device} />
            <PhonePanel device={preview.device} onChangeTextScale={preview.setTextScale} />
            <HostPanels />
            <NotificationsPanel device={preview.device} />
          </div>
        )}
      </aside>
    </main>
  )
}
