import { type AlertKind, useAlertChangeMutation, usePendingAlertChanges } from '../../api/alerts';
import type { Favorite, FavoriteList } from '../../api/favorites';
import { usePushPermission } from '../../api/push';
import { ALERT_KINDS } from './alertKinds';

export interface AlertToggle {
  kind: AlertKind;
  isOn: boolean;
  /** Turning it on needs a subscription. */
  isLocked: boolean;
}

/** The favorites that have at least one alert on, oldest first. */
export function listAlertedFavorites({ items }: FavoriteList): Favorite[] {
  return items.filter((favorite) => Object.values(favorite.alerts).includes(true));
}

/** One company's five toggles under the free tier's limits. A tap shows at once. */
export function useAlertToggles(ticker: string, favorites: FavoriteList) {
  const { requestPermission } = usePushPermission();
  const mutation = useAlertChangeMutation();
  const favorite = favorites.items.find((item) => item.company.ticker === ticker);
  const settings = { ...favorite?.alerts, ...usePendingAlertChanges(ticker) };

  const alertedFavorites = listAlertedFavorites(favorites);
  const alertedIndex = favorite ? alertedFavorites.indexOf(favorite) : -1;
  const isFree = favorites.alertLimit !== null;
  const alertLimit = favorites.alertLimit ?? Infinity;
  const isAtLimit = alertedIndex === -1 && alertedFavorites.length >= alertLimit;

  const toggles = ALERT_KINDS.map((kind): AlertToggle => {
    const isOn = settings[kind] ?? false;
    return { kind, isOn, isLocked: !isOn && (isAtLimit || (isFree && kind === 'target')) };
  });

  function setToggle(kind: AlertKind, isOn: boolean) {
    mutation.mutate({ ticker, alerts: { [kind]: isOn } });
    if (isOn) requestPermission();
  }

  return {
    toggles,
    setToggle,
    isFavorite: favorite !== undefined,
    isAtLimit,
    /** The settings date from a subscription, and the company is not among the oldest five. */
    isPaused: alertedIndex >= alertLimit,
  };
}
