/** `label` is shown to the owner, and `ratio` runs from 0 to 1. */
export type Progress = { label: string; ratio: number };

export type ProgressListener = (progress: Progress) => void;

export type TaskControl = { onProgress: ProgressListener; signal: AbortSignal };
