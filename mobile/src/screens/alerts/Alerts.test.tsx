import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Alert } from '../../api/alerts';
import { TAB_ROLE } from '../../components/Touchable';
import type { PushService } from '../../services/push';
import { buildCompany, buildFavorite, buildFavoriteList, buildPage } from '../../testing/builders';
import { emitChange, renderComponent, renderScreen, setOnline } from '../../testing/render';
import { failWith, PENDING, type Responses } from '../../testing/server';
import { AlertsButton } from './AlertsButton';
import { AlertSettingsSheet } from './AlertSettingsSheet';
import { AlertsScreen } from './AlertsScreen';
import { PushListener } from './PushListener';

const ALERT: Alert = {
  id: 'alert-1',
  kind: 'score',
  company: buildCompany(),
  title: 'Score up to 82',
  body: 'It was 55. Now Very strong.',
  isRead: false,
  createdAt: '2026-12-08T22:00:00Z',
};
const INBOX = { 'GET /alerts': buildPage([ALERT]), 'GET /alerts/unread-count': { count: 1 } };
const REGISTRATION = { token: 'device-token', platform: 'ios' } as const;

function buildAlertedFavorites(tickers: string[]) {
  const alerts = { ...buildFavorite().alerts, score: true };
  return buildFavoriteList(
    tickers.map((ticker) => buildFavorite({ company: buildCompany({ ticker }), alerts })),
  );
}

describe('the inbox', () => {
  it('opens the company of an alert and marks the alert read', async () => {
    const { user, server, getCurrentRoute } = await renderScreen(AlertsScreen, {
      responses: INBOX,
    });

    await user.press(await screen.findByRole('button', { name: /^Unread\. AAPL: Score up to 82/ }));

    expect(getCurrentRoute()).toEqual({ name: 'Company', params: { ticker: 'AAPL' } });
    expect(server.getRequests('PUT /alerts/alert-1/read')).toHaveLength(1);
  });

  it('marks every alert read', async () => {
    const { user, server } = await renderScreen(AlertsScreen, { responses: INBOX });
    const button = await screen.findByRole('button', { name: 'Mark all read' });
    server.setResponses({ 'PUT /alerts/read': null, 'GET /alerts/unread-count': { count: 0 } });

    await user.press(button);

    expect(await screen.findByText('All caught up')).toBeOnTheScreen();
  });

  it('leads from its empty state to the companies', async () => {
    const { user } = await renderScreen(AlertsScreen, {
      responses: { 'GET /alerts': buildPage([]) },
    });

    await user.press(await screen.findByRole('button', { name: 'Choose alerts' }));

    expect(await screen.findByText('No favourites yet')).toBeOnTheScreen();
  });

  it('links to the system settings when permission is denied', async () => {
    const openSystemSettings = jest.fn();
    const { user } = await renderScreen(AlertsScreen, {
      responses: INBOX,
      services: { push: { getPermissionStatus: async () => 'denied', openSystemSettings } },
    });

    await user.press(await screen.findByRole('button', { name: 'Open Settings' }));

    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it("updates Home's badge on a live event", async () => {
    const { server } = await renderComponent(<AlertsButton />, { responses: INBOX });
    await screen.findByRole('button', { name: 'Alerts, 1 unread' });
    server.setResponses({ 'GET /alerts/unread-count': { count: 12 } });

    await emitChange('alerts');

    expect(await screen.findByText('9+')).toBeOnTheScreen();
  });
});

describe('the companies tab', () => {
  async function renderCompanies(tickers: string[], responses: Responses = {}) {
    const result = await renderScreen(AlertsScreen, {
      responses: { ...INBOX, 'GET /favorites': buildAlertedFavorites(tickers), ...responses },
    });
    await result.user.press(screen.getByRole(TAB_ROLE, { name: 'Companies' }));
    return result;
  }

  it('shows a toggle at once and sends only that toggle', async () => {
    const { user, server } = await renderCompanies(['AAPL'], { 'PUT /favorites/AAPL': PENDING });

    await user.press(await screen.findByRole('switch', { name: 'News for AAPL' }));

    expect(await screen.findByRole('switch', { name: /^News/, checked: true })).toBeOnTheScreen();
    expect(server.getRequests('PUT /favorites/AAPL')[0]?.body).toEqual({ alerts: { news: true } });
  });

  it('reverts a toggle that fails to save', async () => {
    const { user } = await renderCompanies(['AAPL'], { 'PUT /favorites/AAPL': failWith(500) });

    await user.press(await screen.findByRole('switch', { name: 'News for AAPL' }));

    expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
    expect(await screen.findByRole('switch', { name: /^News/, checked: false })).toBeOnTheScreen();
  });

  it('marks the sixth company as paused after a lapse', async () => {
    await renderCompanies(['A', 'B', 'C', 'D', 'E', 'F']);

    expect(await screen.findAllByText('Paused')).toHaveLength(1);
  });

  it('disables the toggles offline', async () => {
    await renderCompanies(['AAPL']);
    await screen.findByRole('switch', { name: 'News for AAPL' });

    await setOnline(false);

    expect(screen.getByRole('switch', { name: 'News for AAPL' })).toBeDisabled();
  });
});

describe('the sheet', () => {
  const sheet = <AlertSettingsSheet ticker="AAPL" isOpen onClose={jest.fn()} />;

  it('requests permission when the first alert is set', async () => {
    const { services } = await renderComponent(sheet, {
      responses: { 'PUT /favorites/AAPL': buildFavorite() },
    });
    const toggle = await screen.findByLabelText('Score change');
    expect(services.push.register).not.toHaveBeenCalled();

    fireEvent(toggle, 'valueChange', true);

    await waitFor(() => expect(services.push.register).toHaveBeenCalledTimes(1));
  });

  it("opens the Paywall from a free user's smart target", async () => {
    const { user, getCurrentRoute } = await renderComponent(sheet);

    await user.press(await screen.findByRole('button', { name: /^Smart target\. Locked/ }));

    expect(getCurrentRoute().name).toBe('Paywall');
  });

  it('locks every toggle of a sixth company', async () => {
    await renderComponent(sheet, {
      responses: { 'GET /favorites': buildAlertedFavorites(['A', 'B', 'C', 'D', 'E']) },
    });

    expect(await screen.findAllByRole('button', { name: /Locked/ })).toHaveLength(5);
  });
});

describe('PushListener', () => {
  it('registers the device when permission is granted', async () => {
    const { server } = await renderComponent(<PushListener />, {
      services: {
        push: { getPermissionStatus: async () => 'granted', register: async () => REGISTRATION },
      },
      responses: { 'PUT /devices': null },
    });

    await waitFor(() => expect(server.getRequests('PUT /devices')[0]?.body).toEqual(REGISTRATION));
  });

  it('opens the company of the notification that started the app', async () => {
    const onOpen: PushService['onOpen'] = (handler) => {
      handler({ alertId: 'alert-1', ticker: 'NVDA' });
      return () => undefined;
    };

    const { getCurrentRoute } = await renderComponent(<PushListener />, {
      services: { push: { onOpen } },
    });

    await waitFor(() =>
      expect(getCurrentRoute()).toEqual({ name: 'Company', params: { ticker: 'NVDA' } }),
    );
  });
});
