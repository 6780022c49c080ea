import { screen } from '@testing-library/react-native';

import type { TargetStatistics } from '../../api/targets';
import { buildMarketStatus, FRESH } from '../../testing/builders';
import { renderScreen } from '../../testing/render';
import { failWith, type Responses } from '../../testing/server';
import { MethodologyScreen } from './MethodologyScreen';

const ROUTE = 'GET /stats/targets';
const ACCURACY = {
  rankCorrelation: 0.03,
  rankCorrelationStandardError: 0.02,
  meanAbsoluteErrorPct: 10.6,
  rangeCoveragePct: 79.3,
};
const STATISTICS: TargetStatistics = {
  ...FRESH,
  periodStart: '2021-12-21',
  periodEnd: '2026-09-21',
  forecastCount: 60_000,
  independentWindowCount: 24,
  historicalAverageErrorPct: 10.7,
  network: ACCURACY,
  ridge: { ...ACCURACY, meanAbsoluteErrorPct: 10.8 },
  momentum: { ...ACCURACY, rankCorrelation: -0.01, rankCorrelationStandardError: 0.04 },
  modelVersion: 1,
  trainedAt: '2026-12-08T22:00:00Z',
  horizonDays: 50,
  lookbackDays: 200,
  featureCount: 126,
};

function renderMethodology(topic?: string, responses: Responses = {}) {
  return renderScreen(MethodologyScreen, {
    params: { topic },
    responses: { [ROUTE]: STATISTICS, ...responses },
  });
}

test.each([undefined, 'unknown'])(
  'topic %s opens the score, with the disclaimer',
  async (topic) => {
    await renderMethodology(topic);

    expect(screen.getByText('One number, from 0 to 100')).toBeOnTheScreen();
    expect(screen.getByText('Research, not investment advice')).toBeOnTheScreen();
  },
);

test('the track record topic opens the Track record', async () => {
  const { user, getCurrentRoute } = await renderMethodology('record');

  await user.press(screen.getByText('See the track record'));

  expect(getCurrentRoute().name).toBe('TrackRecord');
});

test('the Data tab names the source', async () => {
  const { user } = await renderMethodology();

  await user.press(screen.getByText('Data'));

  expect(await screen.findByText('Test feed')).toBeOnTheScreen();
});

test('shows the measured accuracy beside its baselines', async () => {
  await renderMethodology('target');

  expect(await screen.findByText('The range held 79% of the time')).toBeOnTheScreen();
  expect(screen.getByLabelText('Smart target: average miss 10.6%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Simple model: average miss 10.8%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Long-run average: average miss 10.7%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Past winners: -0.01, give or take 0.08')).toBeOnTheScreen();
  expect(screen.getByText(/60,000 test forecasts.*Dec 2021 to Sep 2026/)).toBeOnTheScreen();
});

test.each([
  [{ rankCorrelation: 0.03 }, /No proven edge/],
  [{ rankCorrelation: 0.05 }, /better than chance/],
  [{ rankCorrelation: -0.05 }, /worse than chance/],
  [{ meanAbsoluteErrorPct: 10.6 }, /about the same as always guessing/],
  [{ meanAbsoluteErrorPct: 9 }, /less than always guessing/],
  [{ meanAbsoluteErrorPct: 12 }, /more than always guessing/],
])('describes %j as %s', async (result, expectedText) => {
  await renderMethodology('target', {
    [ROUTE]: { ...STATISTICS, network: { ...ACCURACY, ...result } },
  });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('labels accuracy that was measured on simulated data', async () => {
  await renderMethodology('target', { 'GET /market': buildMarketStatus({ isSimulated: true }) });

  expect(await screen.findByText('Simulated data')).toBeOnTheScreen();
});

test('says so when no model has been measured', async () => {
  await renderMethodology('target', { [ROUTE]: failWith(404, 'target_model_not_found') });

  expect(await screen.findByText('Not measured yet')).toBeOnTheScreen();
});

test('keeps the explanation when the accuracy fails to load', async () => {
  await renderMethodology('target', { [ROUTE]: failWith(500) });

  expect(await screen.findByText('Retry')).toBeOnTheScreen();
  expect(screen.getByText('Read the last 200 trading days')).toBeOnTheScreen();
});
