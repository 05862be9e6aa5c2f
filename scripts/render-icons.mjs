// Renders the app icon and splash images from the mark: `node scripts/render-icons.mjs`.
import { chromium } from '@playwright/test'

import { findChromiumPath } from './chromium.js'

const SIZE = 1024

const drawHouse = (x, color) => `
  <g transform="translate(${x} 74)">
    <path d="M4 40 45 4l41 36v47H4z" fill="${color}" stroke="${color}" stroke-width="8" stroke-linejoin="round"/>
    <circle cx="45" cy="33" r="6" fill="#FFF0D1"/>
    <path d="M34 91V66a11 11 0 0 1 22 0v25z" fill="#FFD27A"/>
  </g>`

const drawMark = ({ scale, haloColor, groundColor }) => `
  <g transform="translate(120 120) scale(${scale}) translate(-120 -102)">
    <ellipse cx="120" cy="166" rx="118" ry="17" fill="${groundColor}"/>
    <circle cx="120" cy="52" r="36" fill="${haloColor}"/>
    <circle cx="120" cy="52" r="22" fill="#F5BD55"/>
    ${drawHouse(22, '#6B79D8')}${drawHouse(128, '#E58460')}
  </g>`

const lightTheme = { haloColor: '#FFE6B3', groundColor: '#C4E6E8' }
const images = {
  icon: `<rect width="240" height="240" fill="#EFF6F7"/>${drawMark({ scale: 0.86, ...lightTheme })}`,
  // Android masks an adaptive icon and the splash image to a circle of about two thirds of their width.
  'adaptive-icon': drawMark({ scale: 0.54, ...lightTheme }),
  splash: drawMark({ scale: 0.8, ...lightTheme }),
  'splash-dark': drawMark({ scale: 0.8, haloColor: '#41330F', groundColor: '#163C41' }),
  // Android draws only the alpha channel of a notification icon.
  'notification-icon': drawMark({ scale: 1.1, haloColor: 'none', groundColor: 'none' }),
}

const browser = await chromium.launch({ executablePath: findChromiumPath() })
const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } })
for (const [name, content] of Object.entries(images)) {
  await page.setContent(`<body style="margin:0"><svg viewBox="0 0 240 240" display="block">${content}</svg></body>`)
  await page.screenshot({ path: `mobile/assets/${name}.png`, omitBackground: name !== 'icon' })
}
await browser.close()
