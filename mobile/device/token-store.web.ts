const KEY = 'sign-in'

const later = <T>(work: () => T) => Promise.resolve().then(work)

/** A browser has no secure storage, so the tokens last only as long as the tab. */
export const tokenStore = {
  read: () => later(() => sessionStorage.getItem(KEY)),
  write: (text: string) => later(() => sessionStorage.setItem(KEY, text)),
  clear: () => later(() => sessionStorage.removeItem(KEY)),
}
