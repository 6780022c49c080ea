import { scaleLinear } from 'd3-scale';
import type { GraphPoint } from 'react-native-graph';

import type { ChartPoint } from './series';

/** LineGraph visits every second pixel, and omits a point that does not fall on or just after one. */
const PIXEL_STEP = 2;

export interface GraphSample extends GraphPoint {
  /** The point to report when this sample is pressed. */
  nearestPoint: ChartPoint | undefined;
}

/**
 * Converts `points` to evenly spaced samples that LineGraph draws without omissions at `width`.
 * Points less than two steps apart are interpolated to one sample per step.
 */
export function buildGraphSamples(points: readonly ChartPoint[], width: number): GraphSample[] {
  const stepCount = Math.floor(width / PIXEL_STEP);
  const lastIndex = points.length - 1;
  if (lastIndex <= stepCount / 2) {
    return points.map((point, index) => ({
      date: new Date(index),
      value: point.value,
      nearestPoint: point,
    }));
  }
  const getValue = scaleLinear(
    [...points.keys()],
    points.map((point) => point.value),
  );
  return Array.from({ length: stepCount + 1 }, (_, step) => {
    const index = (step / stepCount) * lastIndex;
    // Half a pixel is added so that LineGraph's Math.floor cannot round x to the previous pixel.
    const x = step * PIXEL_STEP + (step > 0 && step < stepCount ? 0.5 : 0);
    return {
      date: new Date(x * 2),
      value: getValue(index),
      nearestPoint: points[Math.round(index)],
    };
  });
}
