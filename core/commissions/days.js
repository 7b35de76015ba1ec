// Calendar days, written "2027-01-31", which belong to no time zone.
const DAY_MS = 86_400_000;

const dayAt = (utcTime) => new Date(utcTime).toISOString().slice(0, 10);

export const isDay = (text) =>
  /^\d{4}-\d\d-\d\d$/.test(text) && Date.parse(text) > 0 && dayAt(Date.parse(text)) === text;

export const addDays = (day, count) => dayAt(Date.parse(day) + count * DAY_MS);

/** The day on this device's calendar. */
export const localDay = (date = new Date()) =>
  dayAt(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()));

/** The earliest day that is still today somewhere, for a server that serves every time zone. */
export const earliestToday = (date) => dayAt(date.getTime() - DAY_MS / 2);

/** A moment that this device shows as that day. */
export function noonOf(day) {
  const [year, month, date] = day.split('-').map(Number);
  return new Date(year, month - 1, date, 12);
}

/** The first day of the month that lies `offset` months from this day's. */
export function monthStart(day, offset = 0) {
  const [year, month] = day.split('-').map(Number);
  return dayAt(Date.UTC(year, month - 1 + offset, 1));
}

/** A month as weeks from Monday to Sunday, with null for the days of other months. */
export function weeksOf(day) {
  const first = monthStart(day);
  const next = monthStart(day, 1);
  const weeks = [];
  const sinceMonday = (new Date(first).getUTCDay() + 6) % 7;
  for (let monday = addDays(first, -sinceMonday); monday < next; monday = addDays(monday, 7)) {
    const week = Array.from({ length: 7 }, (_, weekday) => addDays(monday, weekday));
    weeks.push(week.map((each) => (each >= first && each < next ? each : null)));
  }
  return weeks;
}
