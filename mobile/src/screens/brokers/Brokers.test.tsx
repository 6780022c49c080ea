import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildConnection, buildLiveAccount, buildOrder } from '../../testing/brokerBuilders';
import { buildPage } from '../../testing/builders';
import { PREVIOUS_ROUTE, renderComponent, renderScreen } from '../../testing/render';
import { failWith, type Responses } from '../../testing/server';
import { BrokerAuthorizationScreen } from './BrokerAuthorizationScreen';
import { LinkBrokerScreen } from './LinkBrokerScreen';
import { LivePortfolio } from './LivePortfolio';

const AUTHORIZATION = {
  authorizationUrl: 'https://broker.test/authorize',
  brokerName: 'Alderpoint Securities',
};
const RESPONSES = {
  'GET /brokers': {
    country: 'US',
    items: [{ id: 'alderpoint', name: 'Alderpoint Securities', description: 'US brokerage' }],
  },
  'GET /connections': { items: [buildConnection()] },
  'GET /connections/connection-1/account': buildLiveAccount(),
  'GET /orders': buildPage([buildOrder()]),
  'POST /connections': { authorizationUrl: AUTHORIZATION.authorizationUrl },
  'POST /connections/callback': buildConnection(),
};

function renderLinkBroker(params?: object, responses: Responses = {}) {
  return renderScreen(LinkBrokerScreen, { params, responses: { ...RESPONSES, ...responses } });
}

function renderPortfolio(responses: Responses = {}) {
  return renderComponent(<LivePortfolio />, { responses: { ...RESPONSES, ...responses } });
}

describe('linking', () => {
  test("choosing a broker opens the broker's page", async () => {
    const { user, getCurrentRoute } = await renderLinkBroker();

    await user.press(await screen.findByText('Alderpoint Securities'));

    await waitFor(() =>
      expect(getCurrentRoute()).toEqual({ name: 'BrokerAuthorization', params: AUTHORIZATION }),
    );
  });

  test('the redirect passes the code and state to Link broker', async () => {
    const { getCurrentRoute } = await renderScreen(BrokerAuthorizationScreen, {
      params: AUTHORIZATION,
    });
    const { onShouldStartLoadWithRequest } = screen.getByTestId('web-view').props;

    act(() => {
      onShouldStartLoadWithRequest({ url: 'fourscore://broker-callback?code=a%2Fb&state=s' });
    });

    expect(getCurrentRoute()).toEqual({ name: 'LinkBroker', params: { code: 'a/b', state: 's' } });
  });

  test('the header shows the host of the current page', async () => {
    await renderScreen(BrokerAuthorizationScreen, { params: AUTHORIZATION });

    fireEvent(screen.getByTestId('web-view'), 'navigationStateChange', {
      url: 'https://login.other.test/password',
    });

    expect(screen.getByText('login.other.test')).toBeOnTheScreen();
  });

  test('a page that fails to load can be retried', async () => {
    const { user } = await renderScreen(BrokerAuthorizationScreen, { params: AUTHORIZATION });
    fireEvent(screen.getByTestId('web-view'), 'error');

    await user.press(screen.getByRole('button', { name: 'Retry' }));

    expect(screen.getByTestId('web-view')).toBeOnTheScreen();
  });

  test('the callback is posted once, then the screen closes', async () => {
    const { server, getCurrentRoute } = await renderLinkBroker({ code: 'c', state: 's' });

    await waitFor(() => expect(getCurrentRoute().name).toBe(PREVIOUS_ROUTE));

    const bodies = server.getRequests('POST /connections/callback').map(({ body }) => body);
    expect(bodies).toEqual([{ code: 'c', state: 's' }]);
  });

  test('a denied authorization says that nothing was linked', async () => {
    await renderLinkBroker({ error: 'access_denied', state: 's' });

    expect(await screen.findByText(/nothing was linked/)).toBeOnTheScreen();
  });

  test('a refused callback asks the user to start again', async () => {
    await renderLinkBroker(
      { code: 'c', state: 's' },
      { 'POST /connections/callback': failWith(400, 'broker_authorization_failed') },
    );

    expect(await screen.findByText(/start again/)).toBeOnTheScreen();
  });
});

describe('live portfolio', () => {
  test('shows the total, the positions and the open orders', async () => {
    await renderPortfolio();

    expect(await screen.findByText('$26,500.00')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^AAPL, 10 shares, \$1,500.00, \+25.00%/)).toBeOnTheScreen();
    expect(await screen.findByText('Buy 10 AAPL')).toBeOnTheScreen();
  });

  test('a broker outage leaves the orders visible', async () => {
    await renderPortfolio({
      'GET /connections/connection-1/account': failWith(503, 'broker_unavailable'),
    });

    expect(await screen.findByText(/broker isn't answering/)).toBeOnTheScreen();
    expect(screen.getByText('Buy 10 AAPL')).toBeOnTheScreen();
  });

  test('an expired connection can be relinked', async () => {
    const { user, getCurrentRoute } = await renderPortfolio({
      'GET /connections': { items: [buildConnection({ status: 'expired' })] },
    });

    await user.press(await screen.findByRole('button', { name: 'Relink Alderpoint Securities' }));

    await waitFor(() => expect(getCurrentRoute().name).toBe('BrokerAuthorization'));
  });

  test('unlinking the last account shows the empty state and keeps the history', async () => {
    const { user, server } = await renderPortfolio({ 'DELETE /connections/connection-1': '' });
    await user.press(await screen.findByRole('button', { name: /^Unlink Alderpoint/ }));
    server.setResponses({ 'GET /connections': { items: [] } });

    await user.press(screen.getByRole('button', { name: 'Unlink account' }));

    expect(await screen.findByText('Link a broker.')).toBeOnTheScreen();
    expect(await screen.findByText('Order history')).toBeOnTheScreen();
  });
});
