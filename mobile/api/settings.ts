import { DEFAULT_SETTINGS, settingsSchema } from '@/domain/settings'
import { deviceValue } from '@/mobile/db/device-values'
import type { Db } from '@/mobile/db/store'

import { deviceProcedure, router } from './procedures'

const changedSettings = deviceValue('settings', settingsSchema.partial())

const readSettings = async (db: Db) => ({ ...DEFAULT_SETTINGS, ...(await changedSettings.read(db)) })

export const settingsRouter = router({
  get: deviceProcedure.query(({ ctx: { db } }) => readSettings(db)),

  change: deviceProcedure.input(settingsSchema.partial()).mutation(async ({ ctx: { db }, input }) => {
    await changedSettings.write(db, { ...(await changedSettings.read(db)), ...input })
  }),
})
