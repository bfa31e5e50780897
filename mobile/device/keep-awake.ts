import { Mutex } from 'async-mutex'
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'

const TAG = 'player'

// A release that overtook its own request would leave the screen on.
const changes = new Mutex()
let held = false

export const keepScreenOn = (wanted: boolean) => {
  if (wanted === held) return
  held = wanted
  // A hidden tab or a battery saver may refuse, and the run plays on regardless.
  changes.runExclusive(() => (wanted ? activateKeepAwakeAsync(TAG) : deactivateKeepAwake(TAG))).catch(() => undefined)
}
