import { useWindowDimensions } from 'react-native'
import type { DeviceModel } from '../deviceModels'
import type { PreviewHandle } from '../phone/previewHandle'

type Props = { model: DeviceModel; onLoad: (preview: PreviewHandle | undefined) => void }

const VERTICAL_MARGIN = 56
const PANEL_MIN_WIDTH = 460

export function DeviceFrame({ model, onLoad }: Props) {
  const { width, height } = useWindowDimensions()
  const scale = Math.min(
    1,
    (height - VERTICAL_MARGIN) / model.height,
    (width - PANEL_MIN_WIDTH) / model.width,
  )

  return (
    <div
      className="bezel"
      style={{
        width: model.width * scale,
        height: model.height * scale,
        borderRadius: 12 + model.bottomInset,
      }}
    >
      <div className="display" style={{ width: model.width, height: model.height, scale }}>
        <iframe
          title="Levare"
          src="phone.html?insets"
          onLoad={(event) => onLoad(event.currentTarget.contentWindow?.preview)}
        />
        <div className="status-bar" style={{ height: model.topInset }}>
          9:41
        </div>
        {model.bottomInset > 0 && <div className="home-indicator" />}
      </div>
    </div>
  )
}
