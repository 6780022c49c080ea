import { formatDate } from '../../format/date';

export interface ChartPoint {
  /** An ISO date or timestamp. Points are in ascending order. */
  date: string;
  value: number;
}

/** The screen reader's summary of one series. */
export function describeSeries(
  label: string,
  points: readonly ChartPoint[],
  formatValue: (value: number) => string,
): string {
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last) return `${label}: no data.`;
  const values = points.map((point) => point.value);
  const describePoint = (point: ChartPoint) =>
    `${formatValue(point.value)} on ${formatDate(point.date, 'long')}`;
  const range = `Low ${formatValue(Math.min(...values))}, high ${formatValue(Math.max(...values))}`;
  return `${label}: from ${describePoint(first)} to ${describePoint(last)}. ${range}.`;
}
