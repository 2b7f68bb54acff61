import type { SessionLine } from "../types/records";
import type { NamedSessionLine } from "../types/views";
import { groupBy, sumBy } from "../utils/collections";
import { formatQuantity } from "../utils/format-number";

export const NO_TRACKED_LOT_LABEL = "No tracked lot";
const DELETED_LOT_LABEL = "Deleted lot";
export const DELETED_FIREARM_LABEL = "Deleted firearm";

export const sumRounds = (lines: Pick<SessionLine, "rounds">[]): number =>
  sumBy(lines, (line) => line.rounds);

export const getSessionTitle = (session: { location: string | null }): string =>
  session.location ?? "Range session";

export const getLineFirearmLabel = (line: Pick<NamedSessionLine, "firearmName">): string =>
  line.firearmName ?? DELETED_FIREARM_LABEL;

export const getLineLotLabel = (line: Pick<NamedSessionLine, "lotId" | "lotName">): string =>
  line.lotId === null ? NO_TRACKED_LOT_LABEL : (line.lotName ?? DELETED_LOT_LABEL);

const summarizeLines = (
  groups: Map<unknown, [NamedSessionLine, ...NamedSessionLine[]]>,
  getLabel: (line: NamedSessionLine) => string,
  noun: string,
): string => {
  const [firstGroup] = groups.values();
  return firstGroup && groups.size === 1
    ? getLabel(firstGroup[0])
    : formatQuantity(groups.size, noun);
};

/** Names the only firearm, or counts them. */
export const summarizeFirearms = (lines: NamedSessionLine[]): string =>
  summarizeLines(
    groupBy(lines, (line) => line.firearmId),
    getLineFirearmLabel,
    "firearm",
  );

/** Names the only lot, or counts them. */
export const summarizeLots = (lines: NamedSessionLine[]): string =>
  summarizeLines(
    groupBy(lines, (line) => line.lotId),
    getLineLotLabel,
    "lot",
  );
