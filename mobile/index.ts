import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { WebView } from 'react-native-webview';

import { App } from './src/App';
import { createBillingService } from './src/services/billing';
import { systemClock } from './src/services/clock';
import { createPushService } from './src/services/push';
import type { Services } from './src/services/ServicesContext';

const services: Services = {
  apiUrl: Constants.expoConfig?.extra?.apiUrl,
  clock: systemClock,
  push: createPushService(),
  billing: createBillingService(),
  WebView,
};

registerRootComponent(() => createElement(App, { services }));
