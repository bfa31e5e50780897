import { router } from './procedures'

export const sessionsRouter = router({})
