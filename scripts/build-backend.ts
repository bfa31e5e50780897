import { cp, rm } from 'node:fs/promises'
import { join } from 'node:path'
import { build } from 'esbuild'

const out = process.argv[2] ?? 'dist-backend'
// PGlite reads its WebAssembly from beside its own files, so it is copied whole.
const PGLITE = '@electric-sql/pglite'

await rm(join(out, 'drizzle'), { recursive: true, force: true })
await build({
  entryPoints: ['server/main.ts'],
  outfile: join(out, 'backend.mjs'),
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: [PGLITE, 'pg-native'],
  // The CommonJS libraries in the bundle require Node's own modules.
  banner: { js: "import { createRequire } from 'node:module'; const require = createRequire(import.meta.url);" },
})
await cp('server/drizzle', join(out, 'drizzle'), { recursive: true })
await cp(join('node_modules', PGLITE), join(out, 'node_modules', PGLITE), {
  recursive: true,
  filter: path => !/\.(map|tar\.gz|c?ts)$/.test(path),
})
console.log(`Built. Run it anywhere with: node ${join(out, 'backend.mjs')}`)
