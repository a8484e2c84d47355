export interface ClockAdapter {
  /** Returns the uncorrected device time in epoch milliseconds. */
  getTime(): number;
}
