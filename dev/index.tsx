import { saveSessionToken } from '@fourscore/mobile/src/api/SessionProvider';
import type { Services } from '@fourscore/mobile/src/services/ServicesContext';
import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';

import { apiUrl, launchOptions } from './environment';
import { createFakeBillingService } from './fakes/billing';
import { createFakePushService } from './fakes/push';
import { DevWebView } from './fakes/WebView';
import { preparePlatform } from './preparePlatform';

const services: Services = {
  apiUrl,
  clock: { now: () => new Date(Date.now() + (launchOptions.clockOffsetMs ?? 0)) },
  push: createFakePushService(),
  billing: createFakeBillingService(),
  WebView: DevWebView,
};

// Skia reads CanvasKit when it is imported, so App is imported after preparePlatform.
const LazyApp = lazy(async () => {
  await preparePlatform();
  if (launchOptions.sessionToken) await saveSessionToken(launchOptions.sessionToken);
  const { App } = await import('@fourscore/mobile/src/App');
  return { default: App };
});

registerRootComponent(() => (
  <Suspense>
    <LazyApp services={services} />
  </Suspense>
));
