const MS_PER_MINUTE = 60_000;

const DATE_TIME_OPTIONS = {
  day: 'numeric',
  month: 'short',
  hour: 'numeric',
  minute: '2-digit',
} as const;

// Constructing a formatter is slow, and a list formats one date per row.
const formatters = new Map<string, Intl.DateTimeFormat>();

/** Formats in the device's locale and time zone. The year is omitted if it is that of `now`. */
export function formatDateTime(timestamp: string, now: Date): string {
  const date = new Date(timestamp);
  const year = date.getFullYear() === now.getFullYear() ? undefined : 'numeric';
  // A formatter keeps the time zone it was created in, so the offset is part of the cache key.
  const key = `${String(year)} ${now.getTimezoneOffset()}`;
  const formatter =
    formatters.get(key) ?? new Intl.DateTimeFormat(undefined, { ...DATE_TIME_OPTIONS, year });
  formatters.set(key, formatter);
  return formatter.format(date);
}

/** Formats as "2027-01-05 19:08:00" in the device's time zone. */
export function formatLocalTimestamp(timestamp: string): string {
  const date = new Date(timestamp);
  const shifted = new Date(date.getTime() - date.getTimezoneOffset() * MS_PER_MINUTE);
  return shifted.toISOString().slice(0, 19).replace('T', ' ');
}

export function formatDuration(startedAt: string, endedAt: string): string {
  // The device's clock can be set back during a match.
  const elapsedMs = Math.max(0, Date.parse(endedAt) - Date.parse(startedAt));
  if (elapsedMs < MS_PER_MINUTE) return `${Math.floor(elapsedMs / 1000)} s`;
  const minutes = Math.round(elapsedMs / MS_PER_MINUTE);
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}
