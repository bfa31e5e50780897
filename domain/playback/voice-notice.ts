import { z } from 'zod'

/** `silent`: the device has no voice that works. `replaced`: the chosen one is gone or fails. Each is shown once. */
export const voiceNoticeSchema = z.enum(['silent', 'replaced'])

export type VoiceNotice = z.infer<typeof voiceNoticeSchema>
