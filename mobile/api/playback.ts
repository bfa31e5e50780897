import { router } from './procedures'

export const playbackRouter = router({})
