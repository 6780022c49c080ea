import { fireEvent, screen } from '@testing-library/react-native';

import type { AnalystAction, AnalystHistory, AnalystSummary } from '../../api/analysts';
import { TAB_ROLE } from '../../components/Touchable';
import { buildPage, FRESH } from '../../testing/builders';
import { emitChange, renderComponent, renderScreen } from '../../testing/render';
import { failWith, type RecordedRequest, type Responses } from '../../testing/server';
import { AnalystsScreen } from './AnalystsScreen';
import { AnalystsSection } from './AnalystsSection';
import { layOutTargetScale, positionLabels } from './targetScaleLayout';

const SUMMARY_ROUTE = 'GET /analyst/AAPL';
const HISTORY_ROUTE = 'GET /analyst/AAPL/history';
const ACTIONS_ROUTE = 'GET /analyst/AAPL/actions';

const UPGRADE: AnalystAction = {
  date: '2026-12-04',
  firm: 'Aldergate Research',
  action: 'upgrade',
  rating: 'Buy',
  previousRating: 'Hold',
  targetPrice: 260,
  previousTargetPrice: 215,
  isAdjusted: false,
  firmRecord: { targetCount: 1204, reachedPct: 63.7 },
};
const SUMMARY: AnalystSummary = {
  ...FRESH,
  ticker: 'AAPL',
  lastPrice: 214.36,
  targetLow: 180,
  targetMean: 243.5,
  targetHigh: 294,
  upsidePct: 13.59,
  buy: 22,
  hold: 7,
  sell: 2,
  consensus: 'buy',
  latestActions: [UPGRADE],
};
const NO_RATINGS = { buy: null, hold: null, sell: null, consensus: null };
const HISTORY: AnalystHistory = {
  ...FRESH,
  ticker: 'AAPL',
  range: '1Y',
  points: [
    { date: '2026-09-25', close: 200, targetMean: 230, isEstimated: true },
    { date: '2026-12-08', close: 214.36, targetMean: 243.5, isEstimated: false },
  ],
  ratingMonths: [
    { date: '2026-11-30', buy: 15, hold: 13, sell: 2 },
    { date: '2026-12-08', buy: 22, hold: 7, sell: 2 },
  ],
  activity: {
    dayCount: 90,
    upgradeCount: 3,
    downgradeCount: 0,
    raisedTargetCount: 9,
    loweredTargetCount: 1,
  },
};

function renderSection(changes: Partial<AnalystSummary> = {}) {
  return renderComponent(<AnalystsSection ticker="AAPL" />, {
    responses: { [SUMMARY_ROUTE]: { ...SUMMARY, ...changes } },
  });
}

function renderDetail(responses: Responses = {}) {
  return renderScreen(AnalystsScreen, {
    params: { ticker: 'AAPL' },
    responses: {
      [SUMMARY_ROUTE]: SUMMARY,
      [HISTORY_ROUTE]: HISTORY,
      [ACTIONS_ROUTE]: buildPage([UPGRADE]),
      ...responses,
    },
  });
}

describe('section', () => {
  test('shows the targets, upside, ratings and latest action', async () => {
    await renderSection();

    expect(await screen.findByText('$243.50')).toBeOnTheScreen();
    expect(screen.getByText('+13.6%')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Targets range from \$180 to \$294/)).toBeOnTheScreen();
    expect(screen.getByText('Analysts · 31 ratings')).toBeOnTheScreen();
    expect(screen.getByLabelText('Consensus: Buy. 22 Buy, 7 Hold, 2 Sell.')).toBeOnTheScreen();
    expect(screen.getByText('$215 → $260')).toBeOnTheScreen();
  });

  test.each([
    [150, 'below'],
    [300, 'above'],
  ])('says that a price of %d is %s every target', async (lastPrice, side) => {
    await renderSection({ lastPrice });

    expect(await screen.findByText(new RegExp(`is ${side} every analyst`))).toBeOnTheScreen();
  });

  test('keeps the targets when the rating counts are missing', async () => {
    await renderSection(NO_RATINGS);

    expect(await screen.findByText('$243.50')).toBeOnTheScreen();
    expect(screen.getByText(/^No buy, hold or sell counts/)).toBeOnTheScreen();
  });

  test('explains a company without coverage', async () => {
    await renderSection({ ...NO_RATINGS, targetMean: null, latestActions: [] });

    expect(await screen.findByText('No analyst coverage')).toBeOnTheScreen();
  });

  test('tags a stale consensus', async () => {
    await renderSection({ isStale: true });

    expect(await screen.findByText('Stale')).toBeOnTheScreen();
  });

  test('updates when the server announces a change', async () => {
    const { server } = await renderSection();
    await screen.findByText('$243.50');
    server.setResponses({ [SUMMARY_ROUTE]: { ...SUMMARY, targetMean: 250 } });

    await emitChange('analysts');

    expect(await screen.findByText('$250.00')).toBeOnTheScreen();
  });

  test('opens the detail screen', async () => {
    const { user, getCurrentRoute } = await renderSection();

    await user.press(await screen.findByText('Target history and every firm'));

    expect(getCurrentRoute()).toMatchObject({ name: 'Analysts', params: { ticker: 'AAPL' } });
  });
});

describe('screen', () => {
  test('shows the firm record with its sample size', async () => {
    await renderDetail();

    expect(await screen.findByText('64% of 1,204 targets reached')).toBeOnTheScreen();
  });

  test('describes the rating trend and the estimated part of the chart', async () => {
    await renderDetail();

    expect(await screen.findByText('71% say buy, against 50% in Nov 2026.')).toBeOnTheScreen();
    expect(screen.getByText(/The dashed part, up to Sep 25, 2026/)).toBeOnTheScreen();
  });

  test('marks an adjusted target', async () => {
    await renderDetail({ [ACTIONS_ROUTE]: buildPage([{ ...UPGRADE, isAdjusted: true }]) });

    expect(await screen.findByText('$215 → $260*')).toBeOnTheScreen();
    expect(screen.getByText(/Adjusted for a split or spin-off/)).toBeOnTheScreen();
  });

  test('requests the selected range', async () => {
    const { user, server } = await renderDetail();

    await user.press(await screen.findByRole(TAB_ROLE, { name: '5Y' }));

    expect(server.getRequests(HISTORY_ROUTE).at(-1)?.query).toEqual({ range: '5Y' });
  });

  test('explains a filter without actions', async () => {
    const { user } = await renderDetail({
      [ACTIONS_ROUTE]: ({ query }: RecordedRequest) => buildPage(query.action ? [] : [UPGRADE]),
    });

    await user.press(await screen.findByRole(TAB_ROLE, { name: 'Downgrades' }));

    expect(await screen.findByText('No downgrades')).toBeOnTheScreen();
  });

  test('loads the next page at the end of the list', async () => {
    await renderDetail({
      [ACTIONS_ROUTE]: ({ query }: RecordedRequest) =>
        query.cursor
          ? buildPage([{ ...UPGRADE, firm: 'Brightwater' }])
          : buildPage([UPGRADE], 'next'),
    });

    fireEvent(await screen.findByText('Aldergate Research'), 'endReached');

    expect(await screen.findByText('Brightwater')).toBeOnTheScreen();
  });

  test('keeps the consensus when the history fails', async () => {
    await renderDetail({ [HISTORY_ROUTE]: failWith(500) });

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.getByText('$243.50')).toBeOnTheScreen();
  });
});

describe('target scale', () => {
  test('extends to a price outside the range', () => {
    const positions = layOutTargetScale({ price: 50, low: 100, mean: 125, high: 150 }, 116);

    expect(positions).toEqual({ price: 8, low: 58, mean: 83, high: 108 });
  });

  test.each([
    [50, 150, [30, 130]],
    [100, 100, [60, 100]],
    [0, 10, [0, 40]],
    [195, 200, [120, 160]],
  ])('keeps labels at %d and %d apart and inside the width', (first, second, expected) => {
    const labels = [first, second].map((center) => ({ center, width: 40 }));

    expect(positionLabels(labels[0]!, labels[1]!, 200)).toEqual(expected);
  });
});
