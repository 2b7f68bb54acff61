/** An expected failure whose cause the owner can be told. `message` stays technical. */
export class UserFacingError extends Error {
  readonly userMessage: string;
  /** The path of the form field that caused the failure, such as `lines.0.rounds`. */
  readonly field: string | undefined;

  constructor(message: string, details: { userMessage: string; field?: string }) {
    super(message);
    this.userMessage = details.userMessage;
    this.field = details.field;
  }
}

// SQLite, POSIX and Foundation report a full disk only through the error's text.
const DISK_FULL_PATTERN = /disk is full|ENOSPC|no space left|enough space|out of space/i;

export const getUserMessage = (error: unknown, fallbackMessage: string): string => {
  if (error instanceof UserFacingError) {
    return error.userMessage;
  }
  if (DISK_FULL_PATTERN.test(String(error))) {
    return "This phone is out of storage. Free some space and try again.";
  }
  return fallbackMessage;
};
