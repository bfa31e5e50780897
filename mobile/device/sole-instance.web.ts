// A reload frees the last page's lock within this time, and should not read as a second tab.
const RELOAD_GRACE_MS = 500

let held: Promise<void> | undefined

/** Only one tab can open the database, so each holds a lock until it closes. */
export const becomeSoleInstance = (onWaiting: () => void) =>
  (held ??= new Promise((resolve, reject) => {
    const waiting = setTimeout(onWaiting, RELOAD_GRACE_MS)
    navigator.locks
      .request('library', () => {
        clearTimeout(waiting)
        resolve()
        return new Promise(() => undefined)
      })
      .catch(reject)
  }))
