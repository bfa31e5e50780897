type Fetch = (url: string, init: RequestInit) => Promise<Response>

/** What can be done to one request. `send` passes it to the server. */
export type Fault = (send: () => Promise<Response>, signal: RequestInit['signal']) => Promise<Response>

const dropped = () => Promise.reject(new TypeError('Network request failed'))

export const FAULTS = {
  /** The request never arrives. */
  fail: dropped,
  /** The server acts on it, and the client never hears. */
  loseReply: send => send().then(dropped),
  /** The server acts on it, and the client waits until it gives up. */
  hang: (send, signal) =>
    send().then(
      () => new Promise((_, reject) => signal?.addEventListener('abort', () => reject(new Error('Aborted'))))
    ),
} satisfies Record<string, Fault>

/** The reply waits for `meanwhile`. */
export const delayReply =
  (meanwhile: () => Promise<unknown>): Fault =>
  async send => {
    const response = await send()
    await meanwhile()
    return response
  }

export const refuse =
  (status: number, code: string, message: string, headers: Record<string, string> = {}): Fault =>
  () =>
    Promise.resolve(Response.json({ error: { code, message } }, { status, headers }))

/** One device's line to a server. Each switch acts once, on the next request that starts like "POST /sync". */
export const openLine = (fetch: Fetch) => {
  const switches: { route: string; fault: Fault }[] = []
  const requests: string[] = []
  const line = {
    /** While true, no request arrives. */
    isCut: false,
    requests,
    onNext: (route: string, fault: Fault) => void switches.push({ route, fault }),
    clearSwitches: () => void switches.splice(0),
    fetch: (url: string, init: RequestInit) => {
      const route = `${init.method} ${new URL(url).pathname}`
      requests.push(route)
      if (line.isCut) return dropped()
      const index = switches.findIndex(candidate => route.startsWith(candidate.route))
      const fault = index < 0 ? undefined : switches.splice(index, 1)[0]?.fault
      return fault ? fault(() => fetch(url, init), init.signal) : fetch(url, init)
    },
  }
  return line
}
