import { defineConfig } from 'drizzle-kit'

export default defineConfig({
  schema: './server/tables.ts',
  out: './server/drizzle',
  dialect: 'postgresql',
  casing: 'snake_case',
})
