// Making a formatter is slow on Hermes, so each is made once.
const formatters = new Map<string, Intl.DateTimeFormat>();

export function formatMoment(iso: string, language: string): string {
  const formatter =
    formatters.get(language) ??
    new Intl.DateTimeFormat(language, {
      year: "numeric",
      month: "short",
      day: "numeric",
      hour: "numeric",
      minute: "2-digit",
    });
  formatters.set(language, formatter);
  return formatter.format(new Date(iso));
}
