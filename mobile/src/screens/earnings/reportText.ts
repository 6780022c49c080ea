import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import type { EarningsQuarter } from '../../api/earnings';
import { formatDate } from '../../format/date';
import { formatCompactMoney, formatMoney } from '../../format/number';

const REPORT_TIME_LABELS = { before_open: 'Before open', after_close: 'After close' };

export function describeReportTime(reportTime: EarningsQuarter['reportTime']): string {
  return reportTime ? REPORT_TIME_LABELS[reportTime] : 'Time not set';
}

export function describeNextReport(report: EarningsQuarter, dayCount: number): string {
  const date = formatDate(report.reportDate);
  if (dayCount < 0) return `Awaiting the results of ${date}`;
  const time = report.reportTime ? `, ${describeReportTime(report.reportTime).toLowerCase()}` : '';
  return `Next report ${dayCount === 0 ? 'today' : date}${time}`;
}

export function describeEstimates({ epsEstimate, revenueEstimate }: EarningsQuarter): string {
  const revenue = revenueEstimate === null ? null : formatCompactMoney(revenueEstimate);
  if (epsEstimate === null) return revenue ? `Expected revenue of ${revenue}` : 'No estimates yet';
  const eps = `${epsEstimate < 0 ? 'a loss of ' : ''}${formatMoney(Math.abs(epsEstimate))}`;
  return `Expected ${eps} a share${revenue ? ` on ${revenue}` : ''}`;
}

export function describeCountdown(dayCount: number): string {
  if (dayCount < 0) return 'Awaiting results';
  return ['Today', 'Tomorrow'][dayCount] ?? `In ${dayCount} days`;
}

/** "Today", "Tomorrow", "Yesterday" or "Thu, Dec 10". Both arguments are exchange dates. */
export function describeDay(date: string, today: string): string {
  const dayCount = differenceInCalendarDays(parseISO(date), parseISO(today));
  return ['Yesterday', 'Today', 'Tomorrow'][dayCount + 1] ?? formatDate(date, 'weekday');
}
