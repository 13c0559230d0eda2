import { daysBetween } from '@platespeak/rules/days';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

// The app is in English, so its numbers are too: "1,250" never stands beside "62,5".
const wholeNumber = new Intl.NumberFormat('en-US', { maximumFractionDigits: 0 });

export function wholeText(value) {
  return wholeNumber.format(value);
}

/** A 'YYYY-MM-DD' day in a date-fns pattern. */
export function formatDay(day, pattern) {
  return format(parseISO(day), pattern);
}

/** "Today", "Yesterday", "Mon 4 Jan", or with its year when that is another. */
export function dayText(day, today) {
  if (day === today) return 'Today';
  if (daysBetween(day, today) === 1) return 'Yesterday';
  const isThisYear = day.slice(0, 4) === today.slice(0, 4);
  return formatDay(day, isThisYear ? 'EEE d MMM' : 'd MMM yyyy');
}

/** "+2.5" or "−1". */
export function signedText(value) {
  return `${value < 0 ? '−' : '+'}${Math.abs(value)}`;
}
