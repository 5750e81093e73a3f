const STYLES = {
  day: { month: "short", day: "numeric" },
  dayAndTime: { month: "short", day: "numeric", hour: "numeric", minute: "2-digit" },
  dayAndYear: { year: "numeric", month: "short", day: "numeric" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

// `Date` alone would make a date of "12" or "gate 4".
const ISO_DAY = /^\d{4}-\d\d-\d\d/;

// Making a formatter is slow on Hermes, so each is made once.
const formatters = new Map<string, Intl.DateTimeFormat>();

function format(iso: string, language: string, thisYear: keyof typeof STYLES): string | null {
  const date = new Date(iso);
  if (!ISO_DAY.test(iso) || Number.isNaN(date.getTime())) return null;
  const style = date.getFullYear() === new Date().getFullYear() ? thisYear : "dayAndYear";
  const key = `${language} ${style}`;
  const formatter = formatters.get(key) ?? new Intl.DateTimeFormat(language, STYLES[style]);
  formatters.set(key, formatter);
  return formatter.format(date);
}

/** "Jan 6", with the year when it is another. Null for an unreadable date. */
export function formatDay(iso: string, language: string): string | null {
  return format(iso, language, "day");
}

/** As `formatDay`, with the time for a day of this year. */
export function formatMoment(iso: string, language: string): string | null {
  return format(iso, language, "dayAndTime");
}
