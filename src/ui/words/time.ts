/** The time in the user's locale and zone, with the date when it is not today. */
export function formatTime(createdAt: string, now: Date): string {
  const date = new Date(createdAt);
  const isToday = date.toDateString() === now.toDateString();
  const year = date.getFullYear() === now.getFullYear() ? undefined : 'numeric';
  const day = isToday ? {} : ({ day: 'numeric', month: 'short', year } as const);
  return formatterFor({ ...day, hour: 'numeric', minute: '2-digit' }, date).format(date);
}

const formatters = new Map<string, Intl.DateTimeFormat>();

/** A formatter costs far more to build than to use, and keeps the time zone that it was built in. */
function formatterFor(options: Intl.DateTimeFormatOptions, date: Date): Intl.DateTimeFormat {
  const key = JSON.stringify([options, date.getTimezoneOffset()]);
  const formatter = formatters.get(key) ?? new Intl.DateTimeFormat(undefined, options);
  formatters.set(key, formatter);
  return formatter;
}
