import type { Favorite } from '../../api/favorites';

type Comparator = (left: Favorite, right: Favorite) => number;

/** Highest first, with missing values last. */
function compareDescending(getValue: (favorite: Favorite) => number | null): Comparator {
  return (left, right) =>
    (getValue(right) ?? -Number.MAX_VALUE) - (getValue(left) ?? -Number.MAX_VALUE);
}

const COMPARATORS = {
  added: compareDescending(({ createdAt }) => Date.parse(createdAt)),
  score: compareDescending(({ company }) => company.score),
  change: compareDescending(({ company }) => company.changePct),
  ticker: (left, right) => left.company.ticker.localeCompare(right.company.ticker),
} satisfies Record<string, Comparator>;

export type FavoriteOrder = keyof typeof COMPARATORS;

export const FAVORITE_ORDER_OPTIONS: { value: FavoriteOrder; label: string }[] = [
  { value: 'added', label: 'Recently added' },
  { value: 'score', label: 'Highest score' },
  { value: 'change', label: "Today's change" },
  { value: 'ticker', label: 'Ticker, A to Z' },
];

export function sortFavorites(favorites: readonly Favorite[], order: FavoriteOrder): Favorite[] {
  return [...favorites].sort(COMPARATORS[order]);
}
