import type { Timestamp } from "../types/records";

import { useServices } from "./use-services";

/** The time of this render. Live queries render their screen again when the date changes. */
export const useNow = (): Timestamp => useServices().adapters.clock.now();
