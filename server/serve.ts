import { once } from 'node:events'
import type { Server } from 'node:http'
import type { AddressInfo } from 'node:net'
import { setTimeout as delay } from 'node:timers/promises'
import { promisify } from 'node:util'
import { serve } from '@hono/node-server'

import { Refusal } from '@/domain/refusal'

import { createApp } from './app'
import type { Backend } from './backend'
import { logFault } from './faults'
import { purge } from './purge'

const PURGE_EVERY_MS = 3_600_000
const GRACE_MS = 5000

/** Serves the API and purges hourly. `stop` lets the requests under way finish. */
export const listen = async (backend: Backend, hostname: string, port: number) => {
  const server = serve({ fetch: createApp(backend).fetch, hostname, port }) as Server
  await once(server, 'listening').catch((error: unknown) => {
    throw new Refusal(`Cannot listen on ${hostname}:${port}. Set HOST or PORT. (${(error as Error).message})`)
  })

  const runPurge = () => purge(backend).catch((error: unknown) => logFault('purge', error))
  let purging = runPurge()
  const timer = setInterval(() => void (purging = runPurge()), PURGE_EVERY_MS)
  return {
    url: `http://${hostname.includes(':') ? `[${hostname}]` : hostname}:${(server.address() as AddressInfo).port}`,
    stop: async () => {
      clearInterval(timer)
      void delay(GRACE_MS, null, { ref: false }).then(() => server.closeAllConnections())
      await Promise.all([promisify(server.close.bind(server))(), purging])
    },
  }
}
