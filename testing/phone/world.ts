export type Os = 'ios' | 'android'

type Job = { atMs: number; kind: 'native' | 'event' | 'timer'; work: () => void }

/** The most by which an event is late in reaching JavaScript. */
export const JITTER_MS = 30

const promisesSettled = () => new Promise(resolve => setImmediate(resolve))

/** Time on a simulated phone, and the rules for when JavaScript may run. */
export class World {
  nowMs = 0
  wallClockOffsetMs = Date.UTC(2027, 0, 1)
  lockedAtMs: number | null = null
  isPlayingAudio = () => false

  private jobs: Job[] = []
  private lastEventMs = 0
  private lastAudioMs = 0
  private stalledUntilMs = 0
  private seed = 1

  constructor(readonly os: Os) {}

  /** From 0 to `max`, the same on every run. */
  random(max: number) {
    this.seed = (this.seed * 48_271) % 0x7fffffff
    return this.seed % (max + 1)
  }

  /** Native work, which goes on whatever JavaScript does. Returns the way to cancel it. */
  after(ms: number, work: () => void) {
    const job = this.add({ atMs: this.nowMs + ms, kind: 'native', work })
    return () => this.remove(job)
  }

  /** Reaches JavaScript in order, and a little late. */
  emit(work: () => void) {
    this.lastEventMs = Math.max(this.lastEventMs, this.nowMs + this.random(JITTER_MS))
    this.add({ atMs: this.lastEventMs, kind: 'event', work })
  }

  /** An asynchronous native call. */
  call<T>(work: () => T) {
    return new Promise<void>(resolve => this.add({ atMs: this.nowMs, kind: 'event', work: resolve })).then(work)
  }

  setTimeout = (work: () => void, ms = 0) => this.add({ atMs: this.nowMs + Math.max(1, ms), kind: 'timer', work })

  remove = (job: Job) => {
    this.jobs = this.jobs.filter(other => other !== job)
  }

  /** Keeps JavaScript busy from now on. */
  stall(ms: number) {
    this.stalledUntilMs = this.nowMs + ms
    this.after(ms, () => undefined)
  }

  get timerCount() {
    return this.jobs.filter(job => job.kind === 'timer').length
  }

  async pass(ms: number) {
    const endMs = this.nowMs + ms
    await promisesSettled()
    for (let job = this.nextJob(endMs); job; job = this.nextJob(endMs)) {
      this.remove(job)
      this.nowMs = Math.max(this.nowMs, job.atMs)
      job.work()
      if (job.kind !== 'native') await promisesSettled()
    }
    this.nowMs = endMs
  }

  private add(job: Job) {
    this.jobs.push(job)
    return job
  }

  private mayRun({ kind, atMs }: Job) {
    const startMs = Math.max(atMs, this.nowMs)
    if (kind === 'native') return true
    if (this.nowMs < this.stalledUntilMs) return false
    if (this.lockedAtMs === null) return true
    if (this.os === 'android') return kind === 'event'
    // iOS suspends a locked app soon after its last sound.
    return this.isPlayingAudio() || startMs < Math.max(this.lastAudioMs, this.lockedAtMs) + 500
  }

  private nextJob(untilMs: number) {
    if (this.isPlayingAudio()) this.lastAudioMs = this.nowMs
    let next: Job | undefined
    for (const job of this.jobs)
      if (job.atMs <= untilMs && (!next || job.atMs < next.atMs) && this.mayRun(job)) next = job
    return next
  }
}
