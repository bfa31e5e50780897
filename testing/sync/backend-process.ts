import { spawn } from 'node:child_process'
import { once } from 'node:events'

export const FROM_SOURCE = ['--import', 'tsx', 'server/main.ts']

/** Runs the backend as a process of its own, on a free loopback port, with no settings but those given. */
export const runBackend = (nodeArgs: string[], settings: Record<string, string>, cwd?: string) => {
  const env = { PATH: process.env.PATH, PORT: '0', NODE_ENV: 'test' as const, ...settings }
  const child = spawn(process.execPath, nodeArgs, { cwd, env })
  let output = ''
  const ended = once(child, 'close').then(([code]) => ({ code: code as number | null, output }))
  const listening = new Promise<string>(resolve => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk: Buffer) => {
        const url = /listening on (\S+)\s/.exec((output += chunk.toString()))?.[1]
        if (url) resolve(url)
      })
    }
  })
  return {
    ended,
    url: () => Promise.race([listening, ended.then(() => Promise.reject(new Error(output)))]),
    stop: () => {
      child.kill()
      return ended
    },
  }
}

/** Sends what a test addresses to the stand-in to a running backend instead. */
export const overHttp = (base: string) => ({
  fetch: (url: string, init?: RequestInit) => fetch(base + url.slice(new URL(url).origin.length), init),
})
