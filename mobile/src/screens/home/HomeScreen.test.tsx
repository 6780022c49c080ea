import { screen } from '@testing-library/react-native';

import {
  buildCompany,
  buildFavorite,
  buildFavoriteList,
  buildMarketStatus,
} from '../../testing/builders';
import { emitChange, renderScreen, setOnline } from '../../testing/render';
import { failWith } from '../../testing/server';
import { HomeScreen } from './HomeScreen';

const APPLE_ROW = { name: /^AAPL, Apple/ };
const APPLE_LIST = buildFavoriteList([buildFavorite()]);

function renderHome(favorites, responses = {}) {
  return renderScreen(HomeScreen, { responses: { 'GET /favorites': favorites, ...responses } });
}

function getTickers() {
  return screen.getAllByText(/^T\d+$/).map((text) => text.props.children);
}

function buildFavorites(scores) {
  return buildFavoriteList(
    scores.map((score, index) =>
      buildFavorite({ company: buildCompany({ ticker: `T${index}`, score }) }),
    ),
  );
}

it('leads from the empty state to Search', async () => {
  const { user, getCurrentRoute } = await renderHome(buildFavoriteList());

  await user.press(await screen.findByRole('button', { name: 'Search companies' }));

  expect(getCurrentRoute()).toEqual({ name: 'Tabs', params: { screen: 'Search' } });
});

it("shows a favorite's price, change and score", async () => {
  await renderHome(APPLE_LIST);

  expect(
    await screen.findByLabelText(
      'AAPL, Apple Inc., $214.36, +1.42%, Score 86 out of 100, Very strong',
    ),
  ).toBeVisible();
});

it('opens the company of a tapped favorite', async () => {
  const { user, getCurrentRoute } = await renderHome(APPLE_LIST);

  await user.press(await screen.findByRole('button', APPLE_ROW));

  expect(getCurrentRoute()).toEqual({ name: 'Company', params: { ticker: 'AAPL' } });
});

it('sorts by score with unscored companies last', async () => {
  const { user } = await renderHome(buildFavorites([null, 0, 90]));

  await user.press(await screen.findByRole('button', { name: 'Sort' }));
  await user.press(screen.getByText('Highest score'));

  await screen.findByText('T2');
  expect(getTickers()).toEqual(['T2', 'T1', 'T0']);
});

it('reveals the favorites after the eighth on request', async () => {
  const { user } = await renderHome(buildFavorites(Array(10).fill(50)));

  await user.press(await screen.findByRole('button', { name: 'Show 2 more' }));

  expect(getTickers()).toHaveLength(10);
});

it('tags late data as stale', async () => {
  await renderHome({ ...APPLE_LIST, isStale: true });

  expect(await screen.findByText('Stale')).toBeVisible();
});

it('labels simulated data', async () => {
  await renderHome(APPLE_LIST, { 'GET /market': buildMarketStatus({ isSimulated: true }) });

  expect(await screen.findByText('Simulated data')).toBeVisible();
});

it('updates a price when the server announces a change', async () => {
  const { server } = await renderHome(APPLE_LIST);
  await screen.findByText('$214.36');
  server.setResponses({
    'GET /favorites': buildFavoriteList([
      buildFavorite({ company: buildCompany({ lastPrice: 220 }) }),
    ]),
  });

  await emitChange('favorites');

  expect(await screen.findByText('$220.00')).toBeVisible();
});

it('keeps the favorites and offers a retry when a refetch fails', async () => {
  const { server } = await renderHome(APPLE_LIST);
  await screen.findByRole('button', APPLE_ROW);
  server.setResponses({ 'GET /favorites': failWith(500) });

  await emitChange('favorites');

  expect(await screen.findByTestId('toast')).toHaveTextContent(/Retry/);
  expect(screen.getByRole('button', APPLE_ROW)).toBeVisible();
});

it('shows the cached favorites with their date while offline', async () => {
  await renderHome(APPLE_LIST);
  await screen.findByRole('button', APPLE_ROW);

  await setOnline(false);

  expect(screen.getByText('No connection')).toBeVisible();
  expect(screen.getByText('As of Dec 8')).toBeVisible();
});
