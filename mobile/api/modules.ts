import { router } from './procedures'

export const modulesRouter = router({})
