import type { LinkingOptions } from '@react-navigation/native';
import * as Linking from 'expo-linking';

import type { AppParamList, AuthParamList } from './routes';

export const LINK_PREFIX = 'fourscore://';

const parseTicker = { ticker: (ticker: string) => ticker.toUpperCase() };

/** Returns the last link received while no signed-in navigator was mounted, once. */
function consumePendingLink(): string | null {
  const url = Linking.getLinkingURL();
  Linking.clearInitialURL();
  return url;
}

/** Article and BrokerAuthorization have no path: a link must not open a page of its choice in the app. */
export const appLinking: LinkingOptions<AppParamList> = {
  prefixes: [LINK_PREFIX, Linking.createURL('/')],
  getInitialURL: consumePendingLink,
  subscribe: (listener) => {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      Linking.clearInitialURL();
      listener(url);
    });
    return () => subscription.remove();
  },
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Home: '',
          Search: 'search',
          News: 'news',
          Timeline: 'timeline',
          Portfolio: 'portfolio',
        },
      },
      Company: { path: 'company/:ticker', parse: parseTicker },
      Factors: { path: 'company/:ticker/factors', parse: parseTicker },
      Analysts: { path: 'company/:ticker/analysts', parse: parseTicker },
      Earnings: { path: 'company/:ticker/earnings', parse: parseTicker },
      CompanyNews: { path: 'company/:ticker/news', parse: parseTicker },
      OrderTicket: {
        path: 'company/:ticker/trade/:mode(practice|live)',
        parse: { ...parseTicker, side: (side: string) => (side === 'sell' ? 'sell' : 'buy') },
      },
      TrackRecord: 'track-record',
      Methodology: 'methodology',
      EarningsCalendar: 'earnings',
      Paywall: 'plus',
      Alerts: 'alerts',
      Settings: 'settings',
      EditProfile: 'settings/profile',
      DeleteAccount: 'settings/delete-account',
      BlockedAuthors: 'settings/blocked',
      Compose: 'compose',
      Post: 'post/:postId',
      Moderation: 'moderation',
      OrderHistory: 'orders',
      OrderStatus: 'orders/:orderId',
      PracticeHistory: 'practice/history',
      LinkBroker: 'broker-callback',
    },
  },
};

/** Leaves the pending link for the signed-in navigator. */
export const authLinking: LinkingOptions<AuthParamList> = {
  prefixes: appLinking.prefixes,
  getInitialURL: () => null,
  config: { screens: { Welcome: '' } },
};
