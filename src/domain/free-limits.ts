import type { LimitName } from "../types/billing";
import { UserFacingError } from "../utils/errors";

export type Usage = Record<LimitName, number>;

/** Entries are sessions plus maintenance events. */
export const FREE_LIMITS: Usage = { firearms: 3, lots: 10, entries: 50 };

export const LIMIT_NAMES = Object.keys(FREE_LIMITS) as LimitName[];

export const LIMIT_LABELS: Record<LimitName, string> = {
  firearms: "Firearms",
  lots: "Ammunition lots",
  entries: "Log entries",
};

export const formatLimit = (limit: LimitName): string =>
  `The free plan holds up to ${FREE_LIMITS[limit]} ${LIMIT_LABELS[limit].toLowerCase()}.`;

/** Only growth can exceed a limit, so records beyond one stay editable. */
export const findExceededLimit = (before: Usage, after: Usage): LimitName | undefined =>
  LIMIT_NAMES.find((limit) => after[limit] > before[limit] && after[limit] > FREE_LIMITS[limit]);

export class FreeLimitError extends UserFacingError {
  readonly limit: LimitName;

  constructor(limit: LimitName, count: number) {
    super(`${limit}=${count} exceeds the free limit=${FREE_LIMITS[limit]}`, {
      userMessage: formatLimit(limit),
    });
    this.limit = limit;
  }
}
