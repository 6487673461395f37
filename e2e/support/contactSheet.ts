import path from 'node:path'
import type { Browser } from '@playwright/test'

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots')

export type Screenshot = { caption: string; png: Buffer }

/** Writes `screenshots/<name>.png`: the captioned `screenshots` in a grid of `columnCount` columns. */
export async function writeContactSheet(
  browser: Browser,
  name: string,
  screenshots: Screenshot[],
  columnCount: number,
) {
  const figures = screenshots.map(
    ({ caption, png }) =>
      `<figure><figcaption>${caption}</figcaption><img src="data:image/png;base64,${png.toString('base64')}"></figure>`,
  )
  const page = await browser.newPage()
  await page.setContent(`
    <style>
      main { display: inline-grid; grid-template-columns: repeat(${Math.min(columnCount, figures.length)}, min-content); gap: 16px; padding: 16px; background: #c9c4b4 }
      figure { margin: 0; font: 14px/24px sans-serif }
      img { display: block }
    </style>
    <main>${figures.join('')}</main>`)
  await page.locator('main').screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`) })
  await page.close()
}
