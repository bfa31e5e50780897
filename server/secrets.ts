import { createHash, randomBytes, scrypt, timingSafeEqual, type ScryptOptions } from 'node:crypto'
import { promisify } from 'node:util'

/** With r = 8 and p = 3, one of OWASP's settings for scrypt. It takes 32 MiB a login. */
export const PASSWORD_COST = 15

const scryptAsync = promisify<string, string, number, ScryptOptions, Buffer>(scrypt)

// Keyboards differ in how they compose accents.
const derive = (password: string, salt: string, cost: number) =>
  scryptAsync(password.normalize('NFKC'), salt, 32, { N: 2 ** cost, r: 8, p: 3, maxmem: 2 ** (cost + 12) })

export const hashPassword = async (password: string, cost: number) => {
  const salt = randomBytes(16).toString('base64url')
  return ['scrypt', cost, salt, (await derive(password, salt, cost)).toString('base64url')].join('$')
}

export const passwordMatches = async (password: string, stored: string) => {
  const [, cost, salt, key] = stored.split('$') as [string, string, string, string]
  return timingSafeEqual(await derive(password, salt, Number(cost)), Buffer.from(key, 'base64url'))
}

export const newToken = () => randomBytes(32).toString('base64url')

export const digestOf = (text: string) => createHash('sha256').update(text).digest('base64url')
