import type { z } from 'zod'

import { Refusal } from '@/domain/refusal'
import { errorReplySchema } from '@/domain/wire'

import type { Link } from './link'

export const TIMEOUT_MS = 10_000

export class Unreachable extends Refusal {
  constructor() {
    super('The server could not be reached. Check your connection and try again.')
  }
}

/** Carries the server's own message, where it gave one. */
export class ServerRefusal extends Refusal {
  constructor(
    message: string,
    readonly code: string | null = null,
    readonly retryAfterMs = 0
  ) {
    super(message)
  }
}

export const isRefusedAs = (code: string, error: unknown) => error instanceof ServerRefusal && error.code === code

export const unreadableReply = () => new ServerRefusal('The server sent a reply that this app cannot read.')

/** A request with a body is a POST. */
export type Call<T> = { path: string; body?: unknown; reply: z.ZodType<T> }

const jsonIn = (text: string): unknown => {
  try {
    return JSON.parse(text)
  } catch {
    return undefined
  }
}

/** The timeout covers the reply's body too, since a connection can stall after its headers. */
const exchangeText = async (link: Link, url: string, init: RequestInit) => {
  const abort = new AbortController()
  const cancelTimeout = link.schedule(() => abort.abort(), TIMEOUT_MS)
  try {
    const response = await link.fetch(url, { ...init, signal: abort.signal })
    return { response, text: await response.text() }
  } catch {
    throw new Unreachable()
  } finally {
    cancelTimeout()
  }
}

export const request = async <T>(link: Link, { path, body, reply }: Call<T>, accessToken?: string) => {
  if (link.apiUrl === null) throw new Refusal('This build of the app has no sync server.')
  const { response, text } = await exchangeText(link, link.apiUrl.replace(/\/+$/, '') + path, {
    method: body === undefined ? 'GET' : 'POST',
    headers: {
      ...(body !== undefined && { 'Content-Type': 'application/json' }),
      ...(accessToken !== undefined && { Authorization: `Bearer ${accessToken}` }),
    },
    body: body === undefined ? undefined : JSON.stringify(body),
  })
  if (!response.ok) {
    // A proxy or a Wi-Fi login page answers without a code, so its 401 or 403 is never taken for the backend's.
    const { error } = errorReplySchema.safeParse(jsonIn(text)).data ?? {}
    const retryAfterMs = (Number(response.headers.get('Retry-After')) || 0) * 1000
    throw new ServerRefusal(
      error?.message ?? `The server answered with error ${response.status}.`,
      error?.code,
      retryAfterMs
    )
  }
  const result = reply.safeParse(jsonIn(text))
  if (!result.success) throw unreadableReply()
  return result.data
}
