import { isNotNull } from 'drizzle-orm'
import { bigint, index, integer, json, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core'

import type { WholeRecord } from '@/domain/wire'

/** Milliseconds since 1970, by the server's clock. */
const instant = () => bigint({ mode: 'number' })

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
  lastStamp: instant().notNull().default(0),
  /** The highest stamp among the tombstones purged. */
  purgedThrough: instant().notNull().default(0),
  epoch: uuid().notNull().defaultRandom(),
})

const owner = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' })

/** One row for each pair of tokens issued. Those that descend from one login share `signInId`. */
export const tokens = pgTable(
  'tokens',
  {
    refreshHash: text().primaryKey(),
    accessHash: text().notNull().unique(),
    userId: owner(),
    signInId: uuid().notNull(),
    /** The refresh token that this pair was issued for. */
    parentHash: text(),
    issuedAt: instant().notNull(),
  },
  table => [index('tokens_of_user').on(table.userId)]
)

export const entitlements = pgTable('entitlements', {
  userId: owner().primaryKey(),
  /** Null for premium without an end. */
  expiresAt: instant(),
})

export const purchases = pgTable('purchases', { purchaseHash: text().primaryKey(), userId: owner() }, table => [
  index('purchases_of_user').on(table.userId),
])

// Ids are text, since a uuid column would hand an upper-case id back in lower case.
export const records = pgTable(
  'records',
  {
    userId: owner(),
    id: text().notNull(),
    stamp: instant().notNull(),
    /** Repeats the record's own, for the purge's index. */
    deletedAt: text(),
    /** Its size on the wire, so that a page is cut without reading what it leaves out. */
    bytes: integer().notNull(),
    whole: json().$type<WholeRecord>().notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.id] }),
    uniqueIndex('records_by_stamp').on(table.userId, table.stamp),
    index('tombstones_by_stamp').on(table.stamp).where(isNotNull(table.deletedAt)),
  ]
)

/** Every revision merged. Never purged, since a device may repeat a push after any absence. */
export const revisions = pgTable(
  'revisions',
  { userId: owner(), rev: text().notNull(), updatedAt: text().notNull() },
  table => [primaryKey({ columns: [table.userId, table.rev] })]
)

/** In the database, so that instances share their limits. */
export const rateCounts = pgTable('rate_counts', {
  keyHash: text().primaryKey(),
  count: integer().notNull(),
  resetsAt: instant().notNull(),
})
