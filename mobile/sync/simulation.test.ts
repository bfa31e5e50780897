import { afterAll, test } from 'vitest'

import { playHistory } from '@/testing/sync/history'
import { openStandIn } from '@/testing/sync/stand-in'

const server = await openStandIn()
afterAll(server.close)

test.each(Array.from({ length: 25 }, (_, index) => index + 1))(
  'history %i converges, loses no edit and keeps accounts apart',
  seed => playHistory(server, seed)
)
