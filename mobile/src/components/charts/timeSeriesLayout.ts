import { scaleLinear, scaleLog, scaleTime } from 'd3-scale';
import { curveLinear, curveStepAfter, line } from 'd3-shape';
import { differenceInDays } from 'date-fns/differenceInDays';
import { parseISO } from 'date-fns/parseISO';

import { type DateStyle, formatDate } from '../../format/date';
import type { ColorName } from '../../theme';
import type { ChartPoint } from './series';

export interface ChartSeries {
  label: string;
  color: ColorName;
  points: readonly ChartPoint[];
  isDashed?: boolean;
  /** Holds each value until the next point. */
  isStepped?: boolean;
}

export interface ValueAxis {
  domain?: [number, number];
  ticks?: number[];
  isLogarithmic?: boolean;
}

const PLOT_PADDING = 8;
const DATE_LABEL_WIDTH = 58;

function getDateStyle(start: Date, end: Date): DateStyle {
  const dayCount = differenceInDays(end, start);
  if (dayCount > 1000) return 'year';
  return dayCount > 150 ? 'shortMonth' : 'short';
}

/** Computes the scales, paths and ticks of non-empty `series` in a plot of the given size. */
export function layOutTimeSeries(
  series: readonly ChartSeries[],
  width: number,
  height: number,
  axis: ValueAxis,
) {
  const points = series.flatMap((entry) => entry.points);
  const dates = [...new Set(points.map((point) => point.date))].sort();
  const values = points.map((point) => point.value);
  const start = parseISO(dates[0] ?? '');
  const end = parseISO(dates.at(-1) ?? '');

  const timeScale = scaleTime([start, end], [1, width - PLOT_PADDING]);
  const getX = (date: string) => timeScale(parseISO(date));
  const domain = axis.domain ?? [Math.min(...values), Math.max(...values)];
  const getY = (axis.isLogarithmic ? scaleLog() : scaleLinear())
    .domain(domain)
    .range([height - PLOT_PADDING, PLOT_PADDING]);

  const dateStyle = getDateStyle(start, end);
  const maxLabelCount = Math.max(2, Math.floor(width / DATE_LABEL_WIDTH));
  const dateTicks = timeScale
    .ticks(maxLabelCount)
    .map((date) => ({ x: timeScale(date), label: formatDate(date, dateStyle) }))
    .filter((tick, index, ticks) => tick.label !== ticks[index - 1]?.label);
  const labelStep = Math.ceil(dateTicks.length / maxLabelCount);

  return {
    getX,
    getY,
    valueTicks: axis.ticks ?? scaleLinear().domain(domain).ticks(3),
    dateTicks: dateTicks.filter((_, index) => index % labelStep === 0),
    paths: series.map(
      (entry) =>
        line<ChartPoint>(
          (point) => getX(point.date),
          (point) => getY(point.value),
        ).curve(entry.isStepped ? curveStepAfter : curveLinear)(entry.points) ?? '',
    ),
    findNearestDate: (x: number) =>
      dates.reduce((nearest, date) =>
        Math.abs(getX(date) - x) < Math.abs(getX(nearest) - x) ? date : nearest,
      ),
  };
}

/** The value on `date` of each series that spans it. A stepped series holds its last value. */
export function getReadings(series: readonly ChartSeries[], date: string) {
  return series.flatMap(({ label, color, points, isStepped }) => {
    const point = points.findLast((candidate) => candidate.date <= date);
    const hasEnded = point === points.at(-1) && point?.date !== date && !isStepped;
    return point && !hasEnded ? [{ label, color, value: point.value }] : [];
  });
}
