export interface Clock {
  getNowMs(): number;
  /** The device's current IANA time zone. */
  getTimeZone(): string;
}
