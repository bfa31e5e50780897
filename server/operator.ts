import { sql } from 'drizzle-orm'

import { DAY_MS } from '@/domain/limits'
import { Refusal } from '@/domain/refusal'
import { counted } from '@/domain/text'
import { emailField } from '@/domain/wire-account'

import { findUser, resetPassword } from './accounts'
import type { Backend } from './backend'
import { readEntitlement, setEntitlement } from './entitlements'
import { purge } from './purge'
import { newToken } from './secrets'
import { users } from './tables'

export const USAGE = `With no command, serves the API. Commands:
  grant <email> [days]     give an account premium, without an end unless days are given
  end <email>              end an account's premium now
  reset-password <email>   set and print a new password, and sign every device out
  purge                     erase tombstones older than 30 days (the server does this hourly)
  restored                  after restoring a backup, and before serving: have every device upload again`

const requireUser = async (backend: Backend, email = '') => {
  const user = await findUser(backend, emailField.safeParse(email).data ?? '')
  if (!user) throw new Refusal(`No account has the email address "${email}".`)
  return user
}

type Command = (backend: Backend, args: string[]) => Promise<string>

/** Each returns the line to print. */
export const COMMANDS = new Map<string, Command>(
  Object.entries<Command>({
    grant: async (backend, [email, days]) => {
      if (days !== undefined && !/^[1-9]\d{0,4}$/.test(days)) throw new Refusal('Give the days as 1 to 99999.')
      const user = await requireUser(backend, email)
      await setEntitlement(backend, user.id, days === undefined ? null : backend.now() + Number(days) * DAY_MS)
      const { expiresAt } = await readEntitlement(backend, user.id)
      return `${user.email} has premium ${expiresAt === null ? 'without an end' : `until ${expiresAt}`}.`
    },
    end: async (backend, [email]) => {
      const user = await requireUser(backend, email)
      await setEntitlement(backend, user.id, backend.now())
      return `${user.email} no longer has premium. Its records are kept.`
    },
    // The password is made here, so that none is left in a shell's history.
    'reset-password': async (backend, [email, ...rest]) => {
      if (rest.length > 0) throw new Refusal('Give only the email address: the command chooses the password.')
      const user = await requireUser(backend, email)
      const password = newToken().slice(0, 16)
      await resetPassword(backend, user, password)
      return `The password of ${user.email} is now: ${password}`
    },
    purge: async backend => `Purged ${counted(await purge(backend), 'tombstone')}.`,
    restored: async backend => {
      await backend.sql.update(users).set({ epoch: sql`gen_random_uuid()` })
      return 'Every device will upload its library at its next sync.'
    },
  })
)
