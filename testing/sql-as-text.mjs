import { readFile } from 'node:fs/promises'
import { register } from 'node:module'
import { URL } from 'node:url'
import { isMainThread } from 'node:worker_threads'

// Given to `node --import`, this lets a script load the app's migrations as Metro and Vitest do.
if (isMainThread) register(import.meta.url)

export const load = async (url, context, next) =>
  url.endsWith('.sql')
    ? {
        format: 'module',
        source: `export default ${JSON.stringify(await readFile(new URL(url), 'utf8'))}`,
        shortCircuit: true,
      }
    : next(url, context)
