import { useQuery } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { getLocales } from 'expo-localization';

import { useApi } from '../api/SessionProvider';
import { Text } from '../components/Text';
import {
  buildAccount,
  buildCompanyDetail,
  buildFavorite,
  buildFavoriteList,
} from '../testing/builders';
import { emitChange, renderWithProviders, setOnline } from '../testing/render';
import { failWith, NETWORK_FAILURE, PENDING } from '../testing/server';
import { storedItems } from '../testing/storage';
import { RootNavigator } from './RootNavigator';

const NEW_ACCOUNT = { displayName: null, country: null, currency: null, experience: null };
const SIGN_IN_RESPONSES = {
  'POST /auth/code': null,
  'POST /auth/verify': { token: 'second-token' },
};

function renderApp(options) {
  return renderWithProviders(<RootNavigator />, options);
}

async function signIn(user) {
  await user.press(await screen.findByRole('button', { name: 'Sign up or sign in' }));
  await user.paste(screen.getByLabelText('Email'), 'grace@example.test');
  await user.press(screen.getByRole('button', { name: 'Send code' }));
  fireEvent.changeText(await screen.findByLabelText('Six-digit code'), '123456');
}

describe('onboarding', () => {
  it("saves the profile with the phone's country and its currency, then opens Home", async () => {
    getLocales.mockReturnValueOnce([{ regionCode: 'DE' }]);
    const { user, server } = await renderApp({
      account: NEW_ACCOUNT,
      responses: { 'PUT /me': buildAccount() },
    });

    await user.paste(await screen.findByLabelText('Display name'), ' Ada ');
    await user.press(screen.getByRole('button', { name: 'Get started' }));

    expect(await screen.findByText('Add companies to follow')).toBeVisible();
    expect(server.getRequests('PUT /me')[0].body).toEqual({
      displayName: 'Ada',
      country: 'DE',
      currency: 'EUR',
      experience: 'beginner',
    });
  });

  it('refuses a one-character name without a request', async () => {
    const { user, server } = await renderApp({ account: NEW_ACCOUNT });

    await user.paste(await screen.findByLabelText('Display name'), '😀');
    await user.press(screen.getByRole('button', { name: 'Get started' }));

    expect(screen.getByText('Enter a name of 2 to 30 characters.')).toBeVisible();
    expect(server.getRequests('PUT /me')).toEqual([]);
  });
});

it('revokes a session that was signed out offline once the network returns', async () => {
  const { user, server } = await renderApp({
    account: NEW_ACCOUNT,
    responses: { 'POST /auth/logout': NETWORK_FAILURE },
  });
  const signOutButton = await screen.findByRole('button', { name: 'Sign out' });
  await setOnline(false);
  await user.press(signOutButton);
  await screen.findByText('Sign up or sign in');
  server.setResponses({ 'POST /auth/logout': null });

  await setOnline(true);

  await waitFor(() => expect([...storedItems.keys()]).toEqual([]));
  expect(server.getRequests('POST /auth/logout')[1].headers.Authorization).toBe(
    'Bearer test-token',
  );
});

describe('a 401 response', () => {
  async function renderHomeThenFailWith(code) {
    const result = await renderApp({
      responses: { 'GET /favorites': buildFavoriteList([buildFavorite()]), ...SIGN_IN_RESPONSES },
    });
    await waitFor(() => expect(storedItems.get('query-cache')).toContain('AAPL'));
    result.server.setResponses({ 'GET /favorites': failWith(401, code) });
    await emitChange('favorites');
    return result;
  }

  it('returns to Welcome and erases the stored session and cache for session_expired', async () => {
    await renderHomeThenFailWith('session_expired');

    expect(await screen.findByText('Your session has ended. Please sign in again.')).toBeVisible();
    await waitFor(() => expect([...storedItems.keys()]).toEqual([]));
  });

  it("shows the next user none of the previous user's cache", async () => {
    const { user, server } = await renderHomeThenFailWith('session_expired');
    server.setResponses({ 'GET /favorites': failWith(500) });

    await signIn(user);

    await screen.findByText('Your favourites');
    expect(screen.queryByText('AAPL')).toBeNull();
  });

  it('dismisses the delivered notifications for session_expired', async () => {
    const { services } = await renderHomeThenFailWith('session_expired');

    await waitFor(() => expect(services.push.dismissNotifications).toHaveBeenCalledTimes(1));
  });

  it('keeps the session for broker_connection_expired', async () => {
    const { server } = await renderHomeThenFailWith('broker_connection_expired');

    await waitFor(() => expect(server.getRequests('GET /favorites')).toHaveLength(2));
    expect(storedItems.get('session-token')).toBe('test-token');
    expect(screen.getByText('AAPL')).toBeVisible();
  });
});

describe('cached paid data', () => {
  function PaidProbe() {
    const api = useApi();
    const { data } = useQuery({
      queryKey: ['targets'],
      queryFn: () => api.get('/probe'),
      meta: { isPaid: true },
    });
    return <Text>{data ?? 'no data'}</Text>;
  }

  async function renderSubscriber(entitlement = {}) {
    const result = await renderWithProviders(
      <>
        <RootNavigator />
        <PaidProbe />
      </>,
      {
        account: { tier: 'subscriber' },
        responses: {
          'GET /probe': 'paid data',
          'GET /entitlements': { items: [{ active: true, productId: 'plus', ...entitlement }] },
        },
      },
    );
    await screen.findByText('paid data');
    await waitFor(() => expect(storedItems.get('query-cache')).toContain('productId'));
    return result;
  }

  it('is dropped when the subscription lapses', async () => {
    const { server } = await renderSubscriber();
    server.setResponses({ 'GET /me': buildAccount({ tier: 'free' }), 'GET /probe': PENDING });

    await emitChange('me');

    expect(await screen.findByText('no data')).toBeVisible();
  });

  it.each([
    [false, 'no data'],
    [true, 'paid data'],
  ])('offline after expiresAt, with willRenew %s, shows "%s"', async (willRenew, expectedText) => {
    await renderSubscriber({ expiresAt: '2026-12-08T22:00:00Z', willRenew });

    await setOnline(false);

    expect(await screen.findByText(expectedText)).toBeVisible();
  });
});

describe('deep links', () => {
  it('opens the link of a cold start after sign-in', async () => {
    getLinkingURL.mockReturnValueOnce('fourscore://company/aapl');
    const { user } = await renderApp({
      account: null,
      responses: { ...SIGN_IN_RESPONSES, 'GET /companies/AAPL': buildCompanyDetail() },
    });

    await signIn(user);

    expect(await screen.findByText('Apple Inc.')).toBeVisible();
  });

  it.each([
    'fourscore://Article?url=https://example.test&title=Title&source=Source',
    'fourscore://BrokerAuthorization?authorizationUrl=https://example.test&brokerName=Broker',
  ])('opens Home, not a web page, for %s', async (url) => {
    getLinkingURL.mockReturnValueOnce(url);

    await renderApp();

    expect(await screen.findByText('Your favourites')).toBeVisible();
    expect(screen.queryByTestId('web-view')).toBeNull();
  });
});
