import type { Page } from '@playwright/test';

import type { User } from './users';

/** Links a new account through the API and the fake broker's consent form. */
export async function linkBroker(
  user: User,
  broker = 'alderpoint',
): Promise<{ id: string; accountId: string }> {
  const { authorizationUrl } = await user.request('POST', '/connections', { broker });
  const consent = await fetch(authorizationUrl, {
    method: 'POST',
    body: new URLSearchParams({ decision: 'allow' }),
    redirect: 'manual',
  });
  const { searchParams } = new URL(consent.headers.get('Location') ?? '');
  return user.request('POST', '/connections/callback', Object.fromEntries(searchParams));
}

/** Places a limit order, which stays open until the control page acts on it. */
export function placeLimitOrder(
  user: User,
  connectionId: string,
  overrides: Record<string, string> = {},
): Promise<{ id: string }> {
  return user.request('POST', '/orders', {
    connectionId,
    ticker: 'AAPL',
    side: 'buy',
    type: 'limit',
    qty: '10',
    limitPrice: '150',
    confirmed: true,
    ...overrides,
  });
}

export function getConsentButton(page: Page, name: 'Allow access' | 'Deny') {
  return page.frameLocator('iframe').getByRole('button', { name });
}
