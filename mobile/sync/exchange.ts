import { z } from 'zod'

import { pageSchema, pushReplySchema, toChanges } from '@/domain/wire'
import { deviceValue } from '@/mobile/db/device-values'
import { changeOf, queueEverything, settleBatch, takeBatch } from '@/mobile/db/outbox'
import { storePage } from '@/mobile/db/pulled'
import type { Db, Store } from '@/mobile/db/store'

import { unreadableReply } from './http'
import type { SignIn } from './sign-in'

// These two live in each library's own file, beside the records that they describe.
const position = deviceValue('sync-position', z.object({ epoch: z.string(), cursor: z.string().nullable() }))
export const lastSyncAt = deviceValue('last-sync-at', z.string())

/** A new epoch means a restored backup or a new account: the server lacks what it acknowledged, so start over. */
const isSameEpoch = async (db: Db, epoch: string) => {
  const known = await position.read(db)
  if (known?.epoch === epoch) return true
  await position.write(db, { epoch, cursor: null })
  if (known) await queueEverything(db)
  return known === null
}

const pushAll = async (store: Store, call: SignIn['call']) => {
  for (let batch = await store.write(takeBatch); batch.length > 0; batch = await store.write(takeBatch)) {
    const reply = await call({ path: '/sync', body: toChanges(batch.map(changeOf)), reply: pushReplySchema })
    const answered = await store.write(async db => {
      await isSameEpoch(db, reply.epoch)
      return settleBatch(db, batch, reply)
    })
    if (answered === 0) throw unreadableReply()
  }
}

/** Returns false where a new epoch calls for another push first. */
const pullAll = async (store: Store, call: SignIn['call'], onPulled: () => void) => {
  for (let hasMore = true; hasMore;) {
    const since = (await store.read(position.read))?.cursor
    const page = await call({ path: since ? `/sync?since=${since}` : '/sync', reply: pageSchema })
    const hasNews = await store.write(async db => {
      if (!(await isSameEpoch(db, page.epoch))) return null
      await position.write(db, { epoch: page.epoch, cursor: page.cursor })
      if (!page.hasMore) await lastSyncAt.write(db, new Date(db.now()).toISOString())
      return storePage(db, page)
    })
    if (hasNews === null) return false
    if (hasNews) onPulled()
    hasMore = page.hasMore
  }
  return true
}

/** Pushes until the outbox is empty, then pulls. The store is never held across a request. */
export const exchange = async (store: Store, call: SignIn['call'], onPulled: () => void) => {
  do await pushAll(store, call)
  while (!(await pullAll(store, call, onPulled)))
}
