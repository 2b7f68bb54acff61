/** Joins the parts that are present with a middle dot. */
export const joinDetails = (...parts: (string | null | false | undefined)[]): string =>
  parts.filter(Boolean).join(" · ");

export const truncateText = (text: string, maxLength: number): string =>
  text.length > maxLength ? `${text.slice(0, maxLength)}…` : text;
