import { writeFile } from 'node:fs/promises'
import path from 'node:path'
import type { BounceSettings } from '../bounceSettings'

export const EXPORT_PRESET_ID = '5c1f6a0e-7b1d-4c55-9a43-2f0d8e6b1a02'

const EXPORT_FORMAT_ID = '5c1f6a0e-7b1d-4c55-9a43-2f0d8e6b1a01'
/** Ardour's value for "the session's sample rate". */
const SESSION_SAMPLE_RATE = 1

const ENCODINGS = {
  16: { sampleFormat: 'SF_16', dither: 'D_Tri' },
  24: { sampleFormat: 'SF_24', dither: 'D_None' },
  32: { sampleFormat: 'SF_Float', dither: 'D_None' },
}

/** Writes an Ardour export preset for broadcast WAV, neither normalized nor trimmed. */
export async function writeExportPreset(directory: string, bitDepth: BounceSettings['bitDepth']) {
  const { sampleFormat, dither } = ENCODINGS[bitDepth]
  const format = `<ExportFormatSpecification name="Levare" id="${EXPORT_FORMAT_ID}" analyse="false">
    <Encoding id="F_WAV" type="T_Sndfile" extension="wav" name="BWF" has-sample-format="true" channel-limit="256"/>
    <SampleRate rate="${SESSION_SAMPLE_RATE}"/>
    <SRCQuality quality="SRC_SincBest"/>
    <EncodingOptions>
      <Option name="sample-format" value="${sampleFormat}"/>
      <Option name="dithering" value="${dither}"/>
      <Option name="tag-metadata" value="false"/>
      <Option name="tag-support" value="false"/>
      <Option name="broadcast-info" value="true"/>
    </EncodingOptions>
    <Processing>
      <Normalize enabled="false"/>
      <Silence><Start/><End/></Silence>
    </Processing>
  </ExportFormatSpecification>`
  const preset = `<ExportPreset name="Levare" id="${EXPORT_PRESET_ID}">
    <ExportFormat id="${EXPORT_FORMAT_ID}"/>
  </ExportPreset>`

  await writeFile(path.join(directory, 'levare.format'), format)
  await writeFile(path.join(directory, 'levare.preset'), preset)
}
