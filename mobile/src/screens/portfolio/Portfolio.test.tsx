import { screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import type { PracticePortfolio } from '../../api/practice';
import { buildPage } from '../../testing/builders';
import { buildPracticeEntry, buildPracticePortfolio } from '../../testing/practiceBuilders';
import { renderComponent, renderScreen, setOnline } from '../../testing/render';
import { failWith, type Responses } from '../../testing/server';
import { PortfolioScreen } from './PortfolioScreen';
import { PositionSection } from './PositionSection';
import { PracticeHistoryScreen } from './PracticeHistoryScreen';

const RESET_BUTTON = { name: 'Reset practice account' };

function renderPortfolio(overrides: Partial<PracticePortfolio> = {}, responses: Responses = {}) {
  return renderScreen(PortfolioScreen, {
    responses: {
      'GET /practice': buildPracticePortfolio(overrides),
      'GET /practice/values': { items: [] },
      'POST /practice/reset': {},
      ...responses,
    },
  });
}

it('shows the total and its return against $100,000', async () => {
  await renderPortfolio();

  expect(await screen.findByText('$103,316.00')).toBeOnTheScreen();
  expect(screen.getByText('+$3,316.00 (+3.32%) since $100,000')).toBeOnTheScreen();
});

it('shows the total in the display currency when a rate exists', async () => {
  await renderPortfolio({
    convertedTotal: { currency: 'EUR', amount: '88851.76', rateDate: '2026-12-08' },
  });

  expect(await screen.findByText('≈ €88,851.76')).toBeOnTheScreen();
});

it('shows USD only without a rate', async () => {
  await renderPortfolio();

  await screen.findByText('$103,316.00');
  expect(screen.queryByText(/≈/)).toBeNull();
});

it('opens Company from a position', async () => {
  const { user, getCurrentRoute } = await renderPortfolio();

  await user.press(await screen.findByRole('button', { name: /AAPL, 100 shares/ }));

  expect(getCurrentRoute()).toEqual({ name: 'Company', params: { ticker: 'AAPL' } });
});

it('leads to Search when there is no position', async () => {
  const { user, getCurrentRoute } = await renderPortfolio({ positions: [], startedAt: null });

  await user.press(await screen.findByRole('button', { name: 'Find a company' }));

  expect(getCurrentRoute().params).toEqual({ screen: 'Search' });
});

it('resets only after confirmation', async () => {
  const { user, server } = await renderPortfolio();

  await user.press(await screen.findByRole('button', RESET_BUTTON));
  expect(server.getRequests('POST /practice/reset')).toHaveLength(0);
  await user.press(screen.getByRole('button', { name: 'Reset' }));

  await waitFor(() => expect(server.getRequests('POST /practice/reset')).toHaveLength(1));
});

it('shows a failed reset in the sheet', async () => {
  const { user } = await renderPortfolio(
    {},
    { 'POST /practice/reset': failWith(503, 'service_unavailable') },
  );

  await user.press(await screen.findByRole('button', RESET_BUTTON));
  await user.press(screen.getByRole('button', { name: 'Reset' }));

  expect(await screen.findByText(/briefly unavailable/)).toBeOnTheScreen();
});

it('dates the cached total and disables reset offline', async () => {
  await renderPortfolio();
  await screen.findByText('$103,316.00');

  await setOnline(false);

  expect(screen.getByText('As of Dec 8')).toBeOnTheScreen();
  expect(screen.getByRole('button', RESET_BUTTON)).toBeDisabled();
  expect(screen.getByText("You're offline.")).toBeOnTheScreen();
});

it('plays no success haptic for a failed reset', async () => {
  const { user } = await renderPortfolio(
    {},
    { 'POST /practice/reset': failWith(503, 'service_unavailable') },
  );
  await user.press(await screen.findByRole('button', RESET_BUTTON));

  await user.press(screen.getByRole('button', { name: 'Reset' }));

  await screen.findByText(/briefly unavailable/);
  expect(Haptics.notificationAsync).not.toHaveBeenCalled();
});

it('shows a dividend per share without trailing zeros', async () => {
  const dividend = buildPracticeEntry({ kind: 'dividend', price: '0.2100' });

  await renderScreen(PracticeHistoryScreen, {
    responses: { 'GET /practice/history': buildPage([dividend]) },
  });

  expect(await screen.findByText('10 shares at $0.21')).toBeOnTheScreen();
});

it('describes a split by the share counts before and after', async () => {
  const split = buildPracticeEntry({ kind: 'split', price: null, qtyChange: '20' });

  await renderScreen(PracticeHistoryScreen, {
    responses: { 'GET /practice/history': buildPage([split]) },
  });

  expect(await screen.findByText('10 shares became 30')).toBeOnTheScreen();
});

it('shows the position on its company only', async () => {
  const sections = (
    <>
      <PositionSection ticker="AAPL" />
      <PositionSection ticker="MSFT" />
    </>
  );

  await renderComponent(sections, { responses: { 'GET /practice': buildPracticePortfolio() } });

  expect(await screen.findAllByText('+$3,316.00 (+18.30%)')).toHaveLength(1);
});
