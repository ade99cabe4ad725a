/** The phone's two time sources. */
export interface Clock {
  /** Returns epoch milliseconds. The user or the network can change them. */
  getWallTimeMs(): number;
  /** Returns whole milliseconds since boot, including time asleep. */
  getUptimeMs(): number;
}
