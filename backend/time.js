// Spans of time, and the clock that a real server is handed.
export const MINUTE = 60_000;

export const systemClock = { now: () => new Date() };

export const milliseconds = ({ seconds = 0, minutes = 0, hours = 0, days = 0 }) =>
  ((days * 24 + hours) * 60 + minutes) * MINUTE + seconds * 1000;

export const after = (date, span) => new Date(date.getTime() + milliseconds(span));
export const before = (date, span) => new Date(date.getTime() - milliseconds(span));
