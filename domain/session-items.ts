import { MAX_SESSION_ITEMS } from './limits'
import { withMoved } from './order'
import { Refusal } from './refusal'
import type { Session } from './session'
import { counted } from './text'

type Item = Session['items'][number]

/** False for an item whose task is deleted. */
export type IsShown = (item: Item) => boolean

/** Hidden items count against the limit, so that restoring a task can never break it. */
export const whyFull = (shownCount: number, hiddenCount: number) => {
  if (shownCount + hiddenCount < MAX_SESSION_ITEMS) return null
  const full = `This session is full: it holds at most ${MAX_SESSION_ITEMS} tasks`
  return hiddenCount === 0
    ? `${full}. Remove one first.`
    : `${full}, and keeps ${counted(hiddenCount, 'place')} for deleted tasks. Choose “Free kept places” in the session to make room.`
}

/** `index` counts hidden items too. An item that is there already stays where it is. */
export const withItem = (items: Item[], isShown: IsShown, item: Item, index: number) => {
  if (items.some(({ id }) => id === item.id)) return items
  const shownCount = items.filter(isShown).length
  const obstacle = whyFull(shownCount, items.length - shownCount)
  if (obstacle) throw new Refusal(obstacle)
  return [...items.slice(0, index), item, ...items.slice(index)]
}

/** `position` counts shown items only. Hidden ones keep their places. */
export const withItemAt = (items: Item[], isShown: IsShown, itemId: string, position: number) => {
  const shown = items.filter(isShown)
  const from = shown.findIndex(({ id }) => id === itemId)
  if (from < 0) return items
  const moved = withMoved(shown, from, position)
  return items.map(item => (isShown(item) ? (moved.shift() as Item) : item))
}
