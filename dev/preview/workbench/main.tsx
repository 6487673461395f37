import { darkColors, lightColors, type ColorToken } from '@levare/shared/theme'
import { createRoot } from 'react-dom/client'
import '../fonts.css'
import { Workbench } from './Workbench'
import './workbench.css'

const WORKBENCH_MIN_WIDTH = 900

for (const token of Object.keys(lightColors) as ColorToken[]) {
  document.documentElement.style.setProperty(
    `--${token}`,
    `light-dark(${lightColors[token]}, ${darkColors[token]})`,
  )
}

if (window.innerWidth < WORKBENCH_MIN_WIDTH) location.replace('phone.html')
else createRoot(document.getElementById('root') as HTMLElement).render(<Workbench />)
