import { scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';

export interface ConeValues {
  /** One close per session. The last one is the base price. */
  closes: readonly number[];
  horizonDays: number;
  impliedPrice: number;
  lowPrice: number;
  highPrice: number;
}

export const CONE_HEIGHT = 84;
export const MARKER_RADIUS = 4;

/** Lays out the closes and, to their right, the forecast. The x axis counts sessions. */
export function layOutCone(
  { closes, horizonDays, impliedPrice, lowPrice, highPrice }: ConeValues,
  width: number,
) {
  const baseIndex = closes.length - 1;
  const targetIndex = baseIndex + horizonDays;
  const basePrice = closes[baseIndex] ?? impliedPrice;
  const getX = scaleLinear([0, targetIndex], [1, width - MARKER_RADIUS]);
  const getY = scaleLinear(
    [Math.min(lowPrice, ...closes), Math.max(highPrice, ...closes)],
    [CONE_HEIGHT - MARKER_RADIUS, MARKER_RADIUS],
  );

  // The expected change grows with time, and the range around it with the square root of time.
  function getBoundY(finalPrice: number, day: number): number {
    const progress = day / horizonDays;
    const expectedPrice = basePrice + (impliedPrice - basePrice) * progress;
    return getY(expectedPrice + (finalPrice - impliedPrice) * Math.sqrt(progress));
  }

  const days = Array.from({ length: horizonDays + 1 }, (_, day) => day);
  const buildRangePath = area<number>(
    (day) => getX(baseIndex + day),
    (day) => getBoundY(lowPrice, day),
    (day) => getBoundY(highPrice, day),
  );
  return {
    historyPath: line<number>((_, index) => getX(index), getY)(closes) ?? '',
    rangePath: buildRangePath(days) ?? '',
    base: { x: getX(baseIndex), y: getY(basePrice) },
    target: { x: getX(targetIndex), y: getY(impliedPrice) },
    /** The position of the close at `index`, or of the target for an index past the closes. */
    getPoint: (index: number) => ({
      x: getX(index > baseIndex ? targetIndex : index),
      y: getY(closes[index] ?? impliedPrice),
    }),
    findIndex: (x: number) => Math.max(0, Math.round(getX.invert(x))),
  };
}
