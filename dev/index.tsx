import { saveSessionToken } from '@fourscore/mobile/src/api/SessionProvider';
import type { Services } from '@fourscore/mobile/src/services/ServicesContext';
import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';
import { Platform } from 'react-native';

import { apiUrl, launchOptions } from './environment';
import { createFakeBillingService } from './fakes/billing';
import { DevHostWebView } from './fakes/DevHostWebView';
import { createFakePushService } from './fakes/push';
import { IframeWebView } from './fakes/IframeWebView';
import { PushBanner } from './fakes/PushBanner';

const services: Services = {
  apiUrl,
  clock: { now: () => new Date(Date.now() + (launchOptions.clockOffsetMs ?? 0)) },
  push: createFakePushService(),
  billing: createFakeBillingService(),
  WebView: Platform.OS === 'web' ? IframeWebView : DevHostWebView,
};

// Skia reads CanvasKit when it is imported, so App is imported after prepareBrowser.
const LazyApp = lazy(async () => {
  if (Platform.OS === 'web') {
    const { prepareBrowser } = await import('./prepareBrowser');
    await prepareBrowser();
  }
  if (launchOptions.sessionToken) await saveSessionToken(launchOptions.sessionToken);
  const { App } = await import('@fourscore/mobile/src/App');
  return { default: App };
});

registerRootComponent(() => (
  <Suspense>
    <LazyApp services={services} />
    <PushBanner />
  </Suspense>
));
