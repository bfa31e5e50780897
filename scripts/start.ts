import { fork } from 'node:child_process'
import { once } from 'node:events'
import { createRequire } from 'node:module'
import { createServer, type AddressInfo } from 'node:net'
import { networkInterfaces } from 'node:os'

import { readServerSettings } from '@/server/settings'

const EXPO_PORT = 8081

/** `wanted` where it is free, else any free port. */
const freePort = async (wanted: number, host?: string): Promise<number> => {
  const probe = createServer().listen(wanted, host)
  try {
    await once(probe, 'listening')
  } catch (error) {
    if (wanted === 0) throw error
    return freePort(0, host)
  }
  const { port } = probe.address() as AddressInfo
  await once(probe.close(), 'close')
  return port
}

const networkAddress = () =>
  Object.values(networkInterfaces())
    .flat()
    .find(candidate => candidate?.family === 'IPv4' && !candidate.internal)?.address ?? '127.0.0.1'

/** The app does not wait for it, and outlives its failure. It stops by itself when this process goes. */
const startBackend = async () => {
  const { HOST, PORT } = readServerSettings(process.env)
  const port = await freePort(PORT, HOST)
  if (port !== PORT) console.log(`Port ${PORT} is taken, so the backend uses ${port}.`)
  if (HOST === '127.0.0.1') console.log('Sync works in a browser here. For a phone to sync too, set HOST=0.0.0.0.')

  const backend = fork('server/main.ts', {
    stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
    env: { SANDBOX_BILLING: '1', ...process.env, PORT: String(port) },
  })
  backend.on('exit', code => code && console.log('The backend is not running. Everything but sync still works.'))
  const host = ['0.0.0.0', '::'].includes(HOST) ? networkAddress() : HOST
  return { backend, url: `http://${host.includes(':') ? `[${host}]` : host}:${port}` }
}

const { backend, url } = process.env.EXPO_PUBLIC_API_URL
  ? { backend: null, url: process.env.EXPO_PUBLIC_API_URL }
  : await startBackend()

// Without a terminal Expo cannot ask about a taken port, and gives up.
const args = process.argv.slice(2)
const portArgs = args.some(arg => /^(-p|--port)/.test(arg)) ? [] : ['--port', String(await freePort(EXPO_PORT))]

const app = fork(createRequire(import.meta.url).resolve('expo/bin/cli'), ['start', ...portArgs, ...args], {
  execArgv: [],
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env, EXPO_PUBLIC_API_URL: url },
})

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => app.kill())
// The shell that pnpm runs scripts in passes no signal on: it only dies.
const parent = process.ppid
const watch = setInterval(() => process.ppid !== parent && app.kill(), 500)
app.on('exit', code => {
  clearInterval(watch)
  process.exitCode = code ?? 0
  backend?.kill()
})
