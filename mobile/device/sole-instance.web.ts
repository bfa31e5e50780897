let held: Promise<void> | undefined

/** Only one tab can open the database, so each holds a lock until it closes. */
export const becomeSoleInstance = (onWaiting: () => void) =>
  (held ??= new Promise((resolve, reject) => {
    const hold = () => {
      resolve()
      return new Promise(() => undefined)
    }
    navigator.locks
      .request('library', { ifAvailable: true }, lock => {
        if (lock) return hold()
        onWaiting()
        return navigator.locks.request('library', hold)
      })
      .catch(reject)
  }))
