import { View } from 'react-native';

import type { BillingService } from '../services/billing';
import type { PushService } from '../services/push';
import type { Services } from '../services/ServicesContext';
import { NOW } from './builders';

export interface ServiceOverrides extends Partial<Omit<Services, 'push' | 'billing'>> {
  push?: Partial<PushService>;
  billing?: Partial<BillingService>;
}

export function buildServices({ push, billing, ...overrides }: ServiceOverrides = {}): Services {
  return {
    apiUrl: 'http://127.0.0.1',
    clock: { now: () => NOW },
    WebView: (props) => <View testID="web-view" {...props} />,
    push: {
      getPermissionStatus: jest.fn(async () => 'undetermined'),
      register: jest.fn(async () => null),
      onOpen: jest.fn(() => () => undefined),
      openSystemSettings: jest.fn(async () => undefined),
      dismissNotifications: jest.fn(async () => undefined),
      ...push,
    } as PushService,
    billing: {
      getPlans: jest.fn(async () => []),
      purchase: jest.fn(),
      restore: jest.fn(async () => []),
      getEntitlements: jest.fn(async () => []),
      ...billing,
    } as BillingService,
    ...overrides,
  };
}
