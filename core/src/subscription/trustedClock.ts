/**
 * The server's time, carried forward by however far the phone's clock has advanced since. Only
 * forward steps count, so setting the phone back wins no time, and each reply from the server
 * undoes a jump forward.
 */
export interface TrustedClock {
  time: number;
  /** The phone's own reading at `time`. */
  phoneTime: number;
}

export const advanceClock = (clock: TrustedClock, phoneTime: number): TrustedClock => ({
  time: clock.time + Math.max(0, phoneTime - clock.phoneTime),
  phoneTime,
});
