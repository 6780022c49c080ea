import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TradingMode = 'practice' | 'live';

export type AuthParamList = {
  Welcome: undefined;
  Email: undefined;
  Code: { email: string };
  Onboarding: undefined;
};

export type TabParamList = {
  Home: undefined;
  Search: undefined;
  News: undefined;
  Timeline: undefined;
  Portfolio: { mode?: TradingMode } | undefined;
};

export type AppParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Company: { ticker: string };
  Factors: { ticker: string; factor?: 'quality' | 'value' | 'growth' | 'momentum' };
  TrackRecord: undefined;
  Methodology: { topic?: 'score' | 'record' | 'target' | 'data' } | undefined;
  Analysts: { ticker: string };
  Earnings: { ticker: string };
  EarningsCalendar: undefined;
  Article: { url: string; title: string; source: string };
  CompanyNews: { ticker: string };
  Paywall: undefined;
  Alerts: undefined;
  Settings: undefined;
  EditProfile: undefined;
  DeleteAccount: undefined;
  Compose: { ticker?: string } | undefined;
  Post: { postId: string };
  BlockedAuthors: undefined;
  Moderation: undefined;
  OrderTicket: { ticker: string; mode: TradingMode; side?: 'buy' | 'sell' };
  OrderStatus: { orderId: string };
  OrderHistory: undefined;
  PracticeHistory: undefined;
  LinkBroker: { code?: string; state?: string; error?: string } | undefined;
  BrokerAuthorization: { authorizationUrl: string; brokerName: string };
};

export type AuthScreenProps<Name extends keyof AuthParamList> = NativeStackScreenProps<
  AuthParamList,
  Name
>;

export type ScreenProps<Name extends keyof AppParamList> = NativeStackScreenProps<
  AppParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<AppParamList>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends AppParamList {}
  }
}
