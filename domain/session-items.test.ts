import fc from 'fast-check'
import { expect, test } from 'vitest'

import { withItemAt, type IsShown } from './session-items'

const isShown: IsShown = item => item.taskId === 'live'

test('a move places one shown item, and disturbs no other item', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom<string>('live', 'deleted')), fc.nat(), fc.nat(), (taskIds, from, to) => {
      const items = taskIds.map((taskId, index) => ({ id: String(index), taskId }))
      const shown = items.filter(isShown)
      const moving = shown[from % shown.length]
      if (!moving) return
      const moved = withItemAt(items, isShown, moving.id, to % shown.length)
      const others = (all: typeof items) => all.filter(item => isShown(item) && item !== moving)
      const hidden = (all: typeof items) => all.map(item => !isShown(item) && item)
      expect(moved.filter(isShown)[to % shown.length]).toBe(moving)
      expect([others(moved), hidden(moved)]).toEqual([others(items), hidden(items)])
    })
  )
})
