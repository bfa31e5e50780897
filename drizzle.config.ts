import { defineConfig } from 'drizzle-kit'

export default defineConfig({
  schema: './mobile/db/tables/*.ts',
  out: './drizzle',
  dialect: 'sqlite',
  driver: 'expo',
  casing: 'snake_case',
})
