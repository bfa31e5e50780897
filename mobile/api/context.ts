import type { SqlConnection } from '@/domain/sql-connection'
import { eraseExpired } from '@/mobile/db/deletions'
import { openStore, type Store } from '@/mobile/db/store'

/** What the API needs from the device that it runs on. */
export type Host = {
  openSqlFile: (name: string) => Promise<SqlConnection>
  now: () => number
}

export type ApiContext = {
  /** Holds what belongs to the device, and the first library. */
  home: Store
  /** The library on show. */
  library: () => Store
}

export const openContext = async (host: Host): Promise<ApiContext> => {
  const home = await openStore(await host.openSqlFile('library.db'), host.now)
  // Housekeeping must not keep a readable library from opening, on a full disk for one.
  await home.write(eraseExpired).catch(console.error)
  return { home, library: () => home }
}
