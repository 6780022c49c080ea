import { scaleLinear } from 'd3-scale';

export interface ScaleValues {
  price: number;
  low: number;
  mean: number;
  high: number;
}

interface Label {
  center: number;
  width: number;
}

export const MARKER_SIZE = 16;

/** The x of each value. The scale grows beyond the targets to include the price. */
export function layOutTargetScale({ price, low, mean, high }: ScaleValues, width: number) {
  const getX = scaleLinear(
    [Math.min(price, low), Math.max(price, high)],
    [MARKER_SIZE / 2, width - MARKER_SIZE / 2],
  );
  return { price: getX(price), low: getX(low), mean: getX(mean), high: getX(high) };
}

/** The left edges of two labels, as near their centers as fits in `width` without overlap. */
export function positionLabels(first: Label, second: Label, width: number): [number, number] {
  const pairWidth = first.width + second.width;
  const overlap = Math.max(0, pairWidth / 2 - (second.center - first.center));
  const firstLeft = clamp(first.center - (first.width + overlap) / 2, 0, width - pairWidth);
  const secondLeft = second.center - (second.width - overlap) / 2;
  return [firstLeft, clamp(secondLeft, firstLeft + first.width, width - second.width)];
}

function clamp(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(max, value));
}
