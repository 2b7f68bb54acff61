import type { Clock } from "../../src/types/adapters";
import type { Timestamp } from "../../src/types/records";

export type FakeClock = Clock & {
  /** A string without an offset is local time. */
  setTime: (time: Timestamp | string) => void;
  advanceBy: (durationMs: number) => void;
};

/** Each reading advances it by a millisecond, so consecutive writes keep their order. */
export const createFakeClock = (startTime: Timestamp | string): FakeClock => {
  let currentTime = new Date(startTime).getTime();
  return {
    now: () => currentTime++,
    setTime: (time) => {
      currentTime = new Date(time).getTime();
    },
    advanceBy: (durationMs) => {
      currentTime += durationMs;
    },
  };
};
