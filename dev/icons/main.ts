import { mkdir } from 'node:fs/promises'
import path from 'node:path'
import sharp from 'sharp'
import { iconSpecs, type IconSpec } from './iconSpecs'

const MOBILE_DIRECTORY = path.resolve(__dirname, '../../apps/mobile')
const LOGO_PATH = path.join(MOBILE_DIRECTORY, 'assets/logo.svg')

function renderLogo({ sizePx, logoScale, isMonochrome }: IconSpec): Promise<Buffer> {
  const logo = sharp(LOGO_PATH).resize(Math.round(sizePx * logoScale))
  // linear(0, 255) sets every color channel to 255 and keeps the alpha channel.
  return (isMonochrome ? logo.linear(0, 255) : logo).png().toBuffer()
}

async function writeIcon(spec: IconSpec) {
  const { sizePx, background } = spec
  const outputPath = path.join(MOBILE_DIRECTORY, spec.outputPath)
  const icon = sharp({
    create: { width: sizePx, height: sizePx, channels: 4, background: background ?? 'transparent' },
  }).composite([{ input: await renderLogo(spec) }])

  await mkdir(path.dirname(outputPath), { recursive: true })
  // App Store Connect rejects a default icon that has an alpha channel.
  await (background ? icon.removeAlpha() : icon).toFile(outputPath)
}

async function main() {
  await Promise.all(iconSpecs.map(writeIcon))
  console.log(`Wrote ${iconSpecs.length} images`)
}

void main()
