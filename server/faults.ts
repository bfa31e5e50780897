import type { ZodError } from 'zod'

const STATUS = {
  invalid: 400,
  unauthorized: 401,
  premium_required: 403,
  not_found: 404,
  email_taken: 409,
  receipt_taken: 409,
  too_large: 413,
  too_many_requests: 429,
  internal: 500,
} as const

/** A request that the server refuses. Its message is written for the user. */
export class ApiError extends Error {
  readonly status

  constructor(
    readonly code: keyof typeof STATUS,
    message: string,
    readonly headers: Record<string, string> = {}
  ) {
    super(message)
    this.status = STATUS[code]
  }
}

export const signedOut = () => new ApiError('unauthorized', 'Sign in again.')

export const describeIssues = ({ issues }: ZodError) =>
  issues
    .slice(0, 3)
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ')

/** Leaves out messages, since a failed query's quotes its parameters: routine text, addresses and hashes. */
export const logFault = (where: string, error: unknown) => {
  const { name, stack = '', message, cause } = error as Error
  const { code = '' } = (cause ?? error) as { code?: string }
  console.error(`${where}: ${name} ${code}${stack.slice(stack.indexOf(message) + message.length)}`)
}
