/** Joins the parts that are present with a middle dot, which never starts a line. */
export const joinDetails = (...parts: (string | null | false | undefined)[]): string =>
  parts.filter(Boolean).join("\u00a0· ");

export const truncateText = (text: string, maxLength: number): string =>
  text.length > maxLength ? `${text.slice(0, maxLength)}…` : text;
