import { Refusal } from '@/domain/refusal'

import type { Backend } from './backend'
import { openDataFolder, openPostgres } from './database'
import { refuseEveryReceipt, sandboxVerifier } from './entitlements'
import { COMMANDS, USAGE } from './operator'
import { PASSWORD_COST } from './secrets'
import { listen } from './serve'
import { readServerSettings, type ServerSettings } from './settings'

// Heard from the start and for good, so that no signal ends the process in the middle of creating or closing the database.
const stopAsked = new Promise(resolve => {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP', 'disconnect']) process.on(signal, resolve)
})

const serveUntilStopped = async (backend: Backend, { HOST, PORT, SANDBOX_BILLING }: ServerSettings) => {
  const server = await listen(backend, HOST, PORT)
  console.log(`Backend listening on ${server.url}${SANDBOX_BILLING ? ' with sandbox billing' : ''}`)
  await stopAsked
  await server.stop()
}

const main = async ([name, ...args]: string[]) => {
  if (name === 'help' || name === '--help' || name === '-h') return console.log(USAGE)
  const command = name === undefined ? null : COMMANDS.get(name)
  if (command === undefined) throw new Refusal(USAGE)

  const settings = readServerSettings(process.env)
  const database = await (settings.DATABASE_URL
    ? openPostgres(settings.DATABASE_URL)
    : openDataFolder(settings.DATA_DIR))
  const backend: Backend = {
    sql: database.sql,
    now: Date.now,
    verifyReceipt: settings.SANDBOX_BILLING ? sandboxVerifier(Date.now) : refuseEveryReceipt,
    passwordCost: PASSWORD_COST,
    registrationsPerHour: settings.REGISTRATIONS_PER_HOUR,
    trustProxy: settings.TRUST_PROXY,
  }
  try {
    if (command) console.log(await command(backend, args))
    else await serveUntilStopped(backend, settings)
  } finally {
    await database.close()
  }
}

try {
  await main(process.argv.slice(2))
  process.exit(0)
} catch (error) {
  console.error(error instanceof Refusal ? error.message : error)
  process.exit(1)
}
