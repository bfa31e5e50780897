import which from 'which'

const NAMES = ['chromium', 'chromium-browser', 'google-chrome']

export const launchOptions = {
  executablePath:
    process.env.CHROMIUM_PATH ?? NAMES.map(name => which.sync(name, { nothrow: true })).find(Boolean) ?? undefined,
}

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, colorScheme: 'dark' } as const
