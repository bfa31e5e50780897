import { chromium } from '@playwright/test'

import { launchOptions } from '@/e2e/support/chromium'

const CHARCOAL = '#121212'
const ACCENT = '#ffc300'
const TRACK = '#3a3a3a'

const VOICE_BARS = [16, 42, 28].map((height, index) => `M${35 + index * 15} ${50 - height / 2}v${height}`)

/** A voice inside the Player's countdown ring, which fills a square of 100. */
const MARK = `
  <g fill="none" stroke-linecap="round" stroke-width="9">
    <circle cx="50" cy="50" r="45" stroke="${TRACK}"/>
    <path d="M50 5A45 45 0 1 1 5 50" stroke="${ACCENT}"/>
    <path d="${VOICE_BARS.join('')}" stroke="${ACCENT}"/>
  </g>`

/** `share` is how much of the width the mark takes. Android may crop all but the middle 66/108 of its foreground. */
const IMAGES = [
  { name: 'icon', share: 0.7, ground: CHARCOAL },
  { name: 'mark', share: 0.52, ground: 'none' },
]

const browser = await chromium.launch(launchOptions)
for (const { name, share, ground } of IMAGES) {
  const side = 100 / share
  const corner = (100 - side) / 2
  const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } })
  await page.setContent(
    `<body style="margin:0;background:${ground}">
      <svg style="display:block" viewBox="${corner} ${corner} ${side} ${side}">${MARK}</svg>
    </body>`
  )
  await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: ground === 'none' })
}
await browser.close()
