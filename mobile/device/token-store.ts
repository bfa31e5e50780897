import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store'

const KEY = 'sign-in'

// Sync may renew its tokens while a routine plays on a locked phone. They must not follow a backup to another phone.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

export const tokenStore = {
  read: () => getItemAsync(KEY, OPTIONS),
  write: (text: string) => setItemAsync(KEY, text, OPTIONS),
  clear: () => deleteItemAsync(KEY, OPTIONS),
}
