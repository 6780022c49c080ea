import { createContext } from 'react';

import { useRequiredContext } from '../hooks/useRequiredContext';
import type { BillingService } from './billing';
import type { Clock } from './clock';
import type { PushService } from './push';
import type { WebViewComponent } from './webView';

/** Everything outside the app that an entry point supplies. */
export interface Services {
  /** The API's base URL, without a trailing slash. */
  apiUrl: string;
  clock: Clock;
  push: PushService;
  billing: BillingService;
  WebView: WebViewComponent;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
