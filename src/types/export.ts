import type { StoragePath } from "./files";
import type { Progress } from "./progress";
import type { DateString } from "./records";

export const EXPORT_FORMATS = ["pdf", "csv"] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export type ExportScope =
  | { kind: "all" }
  | { kind: "firearm"; firearmId: string }
  /** Both dates are inclusive. */
  | { kind: "dateRange"; startDate: DateString; endDate: DateString };

export type ExportRequest = {
  format: ExportFormat;
  scope: ExportScope;
  includesSerials: boolean;
  /** Applies to a PDF only. */
  includesPhotos: boolean;
};

export type ExportCounts = {
  firearmCount: number;
  lotCount: number;
  sessionCount: number;
  eventCount: number;
  photoCount: number;
};

export type ExportFile = { path: StoragePath; mimeType: string };

/** Awaited before each step, so a screen can draw before the step blocks the thread. */
export type ExportProgressListener = (progress: Progress) => Promise<void>;
