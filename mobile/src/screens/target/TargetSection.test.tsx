import { act, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { Target } from '../../api/targets';
import { buildAccount } from '../../testing/builders';
import { emitChange, renderComponent, setOnline } from '../../testing/render';
import { failWith, PENDING } from '../../testing/server';
import { TargetSection } from './TargetSection';

const ROUTE = 'GET /targets/AAPL';
const LOCKED_LABEL = /See the smart target for AAPL/;
const TARGET: Target = {
  ticker: 'AAPL',
  unavailableReason: null,
  expectedChangePct: 3.1,
  horizonDays: 50,
  lookbackDays: 200,
  basePrice: 214.36,
  impliedPrice: 221.00516,
  lowPrice: 188.2,
  highPrice: 251.7,
  targetDate: '2027-02-22',
  history: [
    { date: '2026-12-07', close: 211.36 },
    { date: '2026-12-08', close: 214.36 },
  ],
  asOf: '2026-12-08T21:00:00Z',
  staleAt: '2026-12-11T21:00:00Z',
  isStale: false,
};

function renderTarget(response: unknown, tier: 'free' | 'subscriber' = 'subscriber') {
  return renderComponent(<TargetSection ticker="AAPL" />, {
    account: { tier },
    responses: { [ROUTE]: response },
  });
}

test('shows the change, implied price, target date, timestamp and range', async () => {
  await renderTarget(TARGET);

  expect(await screen.findByText('+3.1%')).toBeOnTheScreen();
  expect(screen.getByText('$221.01')).toBeOnTheScreen();
  expect(screen.getByText('by Feb 22')).toBeOnTheScreen();
  expect(screen.getByText('Dec 8, 4:00 PM ET')).toBeOnTheScreen();
  expect(screen.getByText('8 times in 10, expect between $188 and $252.')).toBeOnTheScreen();
  expect(screen.queryByText('Stale')).toBeNull();
});

test('summarizes the chart for screen readers', async () => {
  await renderTarget(TARGET);

  expect(
    await screen.findByLabelText('Smart target: +3.1%, from $214.36 to $221.01 by Feb 22, 2027.'),
  ).toBeOnTheScreen();
});

test('keeps the decimals of a low-priced range', async () => {
  await renderTarget({ ...TARGET, lowPrice: 0.6013, highPrice: 1.25 });

  expect(await screen.findByText(/between \$0\.6013 and \$1\.25/)).toBeOnTheScreen();
});

test('shows the date and close under a press', async () => {
  await renderTarget(TARGET);
  await screen.findByText('+3.1%');

  await act(async () => getByGestureTestId('cone-press').handlers.onUpdate({ x: 1 }));

  expect(screen.getByText('$211.36')).toBeOnTheScreen();
  expect(screen.getByText('Close on Dec 7')).toBeOnTheScreen();
});

test('tags a stale target', async () => {
  await renderTarget({ ...TARGET, isStale: true });

  expect(await screen.findByText('Stale')).toBeOnTheScreen();
});

test('tags a cached target that has become stale since it was fetched', async () => {
  await renderTarget({ ...TARGET, staleAt: '2026-12-08T21:00:00Z' });

  expect(await screen.findByText('Stale')).toBeOnTheScreen();
});

test('the info button opens the smart target topic of Methodology', async () => {
  const { user, getCurrentRoute } = await renderTarget(TARGET);

  await user.press(await screen.findByLabelText('How accurate is the smart target?'));

  expect(getCurrentRoute()).toEqual({ name: 'Methodology', params: { topic: 'target' } });
});

test('says why there is no target', async () => {
  await renderTarget({ ticker: 'AAPL', unavailableReason: 'insufficient_history' });

  expect(await screen.findByText(/It takes 200 trading days/)).toBeOnTheScreen();
});

test('a free user gets a lock that opens the Paywall, and no request is sent', async () => {
  const { user, server, getCurrentRoute } = await renderTarget(TARGET, 'free');

  await user.press(screen.getByLabelText(LOCKED_LABEL));

  expect(getCurrentRoute().name).toBe('Paywall');
  expect(server.getRequests(ROUTE)).toEqual([]);
});

test('locks the target when the server requires a subscription', async () => {
  await renderTarget(failWith(403, 'subscription_required'));

  expect(await screen.findByLabelText(LOCKED_LABEL)).toBeOnTheScreen();
});

test('locks a displayed target when the subscription lapses', async () => {
  const { server } = await renderTarget(TARGET);
  await screen.findByText('+3.1%');

  server.setResponses({ 'GET /me': buildAccount({ tier: 'free' }) });
  await emitChange('me');

  expect(await screen.findByLabelText(LOCKED_LABEL)).toBeOnTheScreen();
  expect(screen.queryByText('+3.1%')).toBeNull();
});

test('shows a skeleton while loading', async () => {
  await renderTarget(PENDING);

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('Retry loads the target after a server error', async () => {
  const { user, server } = await renderTarget(failWith(500));
  const retryButton = await screen.findByText('Retry');
  server.setResponses({ [ROUTE]: TARGET });

  await user.press(retryButton);

  expect(await screen.findByText('+3.1%')).toBeOnTheScreen();
});

test('keeps the target and its timestamp offline', async () => {
  await renderTarget(TARGET);
  await screen.findByText('+3.1%');

  await setOnline(false);

  expect(screen.getByText('$221.01')).toBeOnTheScreen();
  expect(screen.getByText('Dec 8, 4:00 PM ET')).toBeOnTheScreen();
});
