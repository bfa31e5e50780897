/** Whole milliseconds that never jump, whatever happens to the time of day. */
export const monotonicMs = () => Math.floor(performance.now())
