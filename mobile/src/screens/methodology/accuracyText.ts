import type { TargetStatistics } from '../../api/targets';
import { formatPercent } from '../../format/number';
import type { Explanation } from './Explanation';

/** Two standard errors span about 95% of the results that chance alone produces. */
export const MARGIN_IN_STANDARD_ERRORS = 2;
// A smaller relative difference between two errors is reported as no difference.
const MIN_ERROR_DIFFERENCE = 0.02;

export function describeCoverage({ network }: TargetStatistics): Explanation {
  return {
    title: `The range held ${formatPercent(network.rangeCoveragePct, { digits: 0 })} of the time`,
    text: 'It aims for 80%. The other times, the price ended above or below it.',
  };
}

export function describeError({
  network,
  historicalAverageErrorPct,
}: TargetStatistics): Explanation {
  const difference = network.meanAbsoluteErrorPct / historicalAverageErrorPct - 1;
  const direction = difference < 0 ? 'less than' : 'more than';
  const comparison = Math.abs(difference) < MIN_ERROR_DIFFERENCE ? 'about the same as' : direction;
  return {
    title: `The average miss was ${formatPercent(network.meanAbsoluteErrorPct)}`,
    text: `That is ${comparison} always guessing the long-run average change. Rely on the range more than the single price.`,
  };
}

export function describeRanking({ network }: TargetStatistics): Explanation {
  const margin = MARGIN_IN_STANDARD_ERRORS * network.rankCorrelationStandardError;
  const text =
    'Did higher targets go on to do better? 0 is pure chance and 1 is perfect. A line that crosses 0 could be luck.';
  if (network.rankCorrelation > margin)
    return { title: 'It picked winners better than chance', text };
  if (network.rankCorrelation < -margin)
    return { title: 'It picked winners worse than chance', text };
  return { title: 'No proven edge at picking winners', text };
}
