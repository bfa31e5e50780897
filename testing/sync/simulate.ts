import { z } from 'zod'

import { playHistory } from './history'
import { openStandIn } from './stand-in'

const wholeNumber = z.coerce.number().int().min(1)
const count = wholeNumber.parse(process.argv[2] ?? 2000)
const firstSeed = wholeNumber.parse(process.argv[3] ?? 1)

const server = await openStandIn()
let failures = 0
for (let played = 1; played <= count; played++) {
  await playHistory(server, firstSeed + played - 1).catch((error: unknown) => {
    failures++
    console.error(error)
  })
  if (played % 50 === 0 || played === count) console.log(`${played} of ${count} histories, ${failures} failed`)
}
await server.close()
process.exitCode = failures === 0 ? 0 : 1
