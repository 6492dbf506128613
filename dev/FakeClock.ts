import type { Clock } from '../src/services/Clock';

/** A clock that changes only when `nowMs` or `timeZone` is assigned. */
export class FakeClock implements Clock {
  constructor(
    public nowMs: number,
    public timeZone = 'UTC',
  ) {}

  getNowMs(): number {
    return this.nowMs;
  }

  getTimeZone(): string {
    return this.timeZone;
  }
}
