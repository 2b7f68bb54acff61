/** `label` is shown to the owner, and `ratio` runs from 0 to 1. */
export type Progress = { label: string; ratio: number };

/** A listener cancels its task by throwing. */
export type ProgressListener = (progress: Progress) => void;
