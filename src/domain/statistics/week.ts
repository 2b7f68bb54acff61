export const DAYS_PER_WEEK = 7;

const SUNDAY = 0;
const MONDAY = 1;

// Hermes has no Intl.Locale to ask for the first weekday, so the locale's region decides.
const SUNDAY_FIRST_REGION = /-(US|CA|MX|BR|CO|PE|PR|PT|IL|IN|JP|KR|PH|TH|TW|ZA)\b/;

/** Returns the day that starts the week in `locale`, numbered as by `Date.getDay`. */
export const getFirstWeekday = (locale: string): number =>
  SUNDAY_FIRST_REGION.test(locale) ? SUNDAY : MONDAY;

let deviceFirstWeekday: number | undefined;

/** Returns 0 for the first day of the week in the device's locale, and 6 for the last. */
export const getWeekdayIndex = (date: Date): number => {
  deviceFirstWeekday ??= getFirstWeekday(new Intl.DateTimeFormat().resolvedOptions().locale);
  return (date.getDay() - deviceFirstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
};
