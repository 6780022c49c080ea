import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { MISSING_VALUE } from './number';

/** An ISO 8601 date ("2025-01-31") or timestamp from the API. */
type IsoString = string | null | undefined;

const DATE_PATTERNS = {
  short: 'MMM d',
  long: 'MMM d, yyyy',
  weekday: 'EEE, MMM d',
  month: 'MMM yyyy',
  shortMonth: "MMM ''yy",
  year: 'yyyy',
  dateTime: 'MMM d, h:mm a',
  time: 'h:mm a',
};

export type DateStyle = keyof typeof DATE_PATTERNS;

const MARKET_TIME_ZONE = 'America/New_York';
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

/**
 * Formats a date as that date in every time zone (parseISO reads it as local midnight, whereas
 * `new Date` reads it as UTC), and a timestamp in the phone's time zone.
 */
export function formatDate(value: IsoString | Date, style: DateStyle = 'short'): string {
  if (!value) return MISSING_VALUE;
  return format(typeof value === 'string' ? parseISO(value) : value, DATE_PATTERNS[style]);
}

/** The exchange's calendar day of a timestamp: "Dec 8". */
export function formatMarketDate(timestamp: IsoString): string {
  if (!timestamp) return MISSING_VALUE;
  return parseISO(timestamp).toLocaleDateString('en-US', {
    timeZone: MARKET_TIME_ZONE,
    month: 'short',
    day: 'numeric',
  });
}

/** A timestamp on the exchange's clock: "Dec 8, 4:00 PM ET". */
export function formatMarketTime(timestamp: IsoString): string {
  if (!timestamp) return MISSING_VALUE;
  const time = parseISO(timestamp).toLocaleTimeString('en-US', {
    timeZone: MARKET_TIME_ZONE,
    hour: 'numeric',
    minute: '2-digit',
  });
  return `${formatMarketDate(timestamp)}, ${time} ET`;
}

/** "As of Dec 8" for a date, "As of Dec 8, 4:00 PM ET" for a timestamp. */
export function formatAsOf(value: string): string {
  return `As of ${value.includes('T') ? formatMarketTime(value) : formatDate(value)}`;
}

/** "Just now", "18m ago", "3h ago", "2d ago", and the date after a week. */
export function formatRelativeTime(timestamp: string, now: Date): string {
  const date = parseISO(timestamp);
  const minutes = differenceInMinutes(now, date);
  if (minutes < 1) return 'Just now';
  if (minutes < MINUTES_PER_HOUR) return `${minutes}m ago`;
  if (minutes < MINUTES_PER_DAY) return `${Math.floor(minutes / MINUTES_PER_HOUR)}h ago`;
  if (minutes < 7 * MINUTES_PER_DAY) return `${Math.floor(minutes / MINUTES_PER_DAY)}d ago`;
  return formatDate(date, date.getFullYear() === now.getFullYear() ? 'short' : 'long');
}
