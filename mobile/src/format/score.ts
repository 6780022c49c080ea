import type { ColorName } from '../theme';

export interface ScoreBand {
  min: number;
  max: number;
  label: string;
  color: ColorName;
}

export const SCORE_BANDS = [
  { min: 0, max: 20, label: 'Very weak', color: 'bandVeryWeak' },
  { min: 21, max: 40, label: 'Weak', color: 'bandWeak' },
  { min: 41, max: 60, label: 'Neutral', color: 'bandNeutral' },
  { min: 61, max: 80, label: 'Strong', color: 'bandStrong' },
  { min: 81, max: 100, label: 'Very strong', color: 'bandVeryStrong' },
] as const satisfies ScoreBand[];

export function getScoreBand(score: number): ScoreBand {
  return SCORE_BANDS.find((band) => Math.round(score) <= band.max) ?? SCORE_BANDS[4];
}

/** The screen reader's text for a score. */
export function describeScore(score: number | null | undefined): string {
  if (score === null || score === undefined) return 'No score';
  return `Score ${score} out of 100, ${getScoreBand(score).label}`;
}
