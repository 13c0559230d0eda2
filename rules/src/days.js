// A day is a 'YYYY-MM-DD' string. Day arithmetic runs in UTC, where every day has 24 hours.
const DAY_MS = 86_400_000;

const formatters = new Map();

function formatterFor(timeZone) {
  if (!formatters.has(timeZone)) {
    const formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      second: '2-digit',
    });
    formatters.set(timeZone, formatter);
  }
  return formatters.get(timeZone);
}

function wallClockOf(instant, timeZone) {
  const written = formatterFor(timeZone).format(new Date(instant));
  const [month, day, year, hour, minute, second] = written.match(/\d+/g);
  return `${year}-${month}-${day}T${hour}:${minute}:${second}`;
}

/** The stored form of an instant: UTC with milliseconds, so text order is time order. */
export function toTimestamp(instant) {
  return new Date(instant).toISOString();
}

export function localDayOf(instant, timeZone) {
  return wallClockOf(instant, timeZone).slice(0, 10);
}

/** 'HH:MM' on the clocks of a zone. */
export function localTimeOf(instant, timeZone) {
  return wallClockOf(instant, timeZone).slice(11, 16);
}

/** The timestamp at which a zone's clocks show this day and 'HH:MM' or 'HH:MM:SS'. */
export function timestampAt(day, time, timeZone) {
  const asIfUtc = Date.parse(`${day}T${time}Z`);
  const offsetAt = (instant) => Date.parse(`${wallClockOf(instant, timeZone)}Z`) - instant;
  // The first guess can fall on the other side of a daylight saving change.
  const guess = asIfUtc - offsetAt(asIfUtc);
  return toTimestamp(asIfUtc - offsetAt(guess));
}

export function addDays(day, count) {
  return toTimestamp(Date.parse(day) + count * DAY_MS).slice(0, 10);
}

export function daysBetween(earlierDay, laterDay) {
  return (Date.parse(laterDay) - Date.parse(earlierDay)) / DAY_MS;
}

/** A week is named by its Monday. */
export function weekOf(day) {
  const daysSinceMonday = (new Date(day).getUTCDay() + 6) % 7;
  return addDays(day, -daysSinceMonday);
}
