import { act, fireEvent, screen, within } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import type { CompanyDetail } from '../../api/companies';
import { TAB_ROLE } from '../../components/Touchable';
import {
  buildCompanyDetail,
  buildFavorite,
  buildFavoriteList,
  buildMarketStatus,
  FRESH,
} from '../../testing/builders';
import { emitChange, renderScreen, setOnline } from '../../testing/render';
import { failWith, PENDING, type Responses } from '../../testing/server';
import { CompanyScreen } from './CompanyScreen';

const POINTS = [
  { date: '2026-06-08', close: 200 },
  { date: '2026-09-08', close: 190 },
  { date: '2026-12-08', close: 214.36 },
];

function buildHistory(range = '6M', points = POINTS) {
  return { ticker: 'AAPL', range, points, ...FRESH };
}

function renderCompany(overrides: Partial<CompanyDetail> = {}, responses: Responses = {}) {
  return renderScreen(CompanyScreen, {
    params: { ticker: 'AAPL' },
    responses: {
      'GET /companies/AAPL': buildCompanyDetail(overrides),
      'GET /companies/AAPL/prices': buildHistory(),
      ...responses,
    },
  });
}

function scrollPage(y: number) {
  fireEvent.scroll(screen.getByTestId('company-scroll'), {
    nativeEvent: { contentOffset: { y } },
  });
}

describe('price', () => {
  it('shows the close, its change and its date', async () => {
    await renderCompany();

    expect(await screen.findByTestId('company-price')).toHaveTextContent('$214.36');
    expect(screen.getByText('+3.00 (+1.42%)')).toBeOnTheScreen();
    expect(screen.getByText('At close · Dec 8')).toBeOnTheScreen();
  });

  it('replaces the price with a live quote and shows its time', async () => {
    const { server } = await renderCompany();
    await screen.findByText('At close · Dec 8');
    const quote = { lastPrice: 150, updatedAt: '2026-12-09T15:30:00Z', isClosingPrice: false };
    server.setResponses({ 'GET /companies/AAPL': buildCompanyDetail(quote) });

    await emitChange('companies');

    expect(await screen.findByText(/^As of Dec 9, 10:30\sAM ET$/)).toBeOnTheScreen();
    expect(screen.getByTestId('company-price')).toHaveTextContent('$150.00');
  });

  it('tags late and simulated data', async () => {
    await renderCompany(
      { isStale: true },
      { 'GET /market': buildMarketStatus({ isSimulated: true }) },
    );

    expect(await screen.findByText('Simulated data')).toBeOnTheScreen();
    expect(screen.getByText('Stale')).toBeOnTheScreen();
  });
});

describe('chart', () => {
  it('shows the price, date and change of the pressed point', async () => {
    await renderCompany();
    const graph = await screen.findByTestId('line-graph');

    await act(async () => graph.props.onPointSelected(graph.props.points[1]));

    expect(screen.getByTestId('company-price')).toHaveTextContent('$190.00');
    expect(screen.getByText('-10.00 (-5.00%)')).toBeOnTheScreen();
    expect(screen.getByText('Sep 8, 2026')).toBeOnTheScreen();
  });

  it('shows the change over the selected range', async () => {
    const { user, server } = await renderCompany();
    await screen.findByText('6M +7.2%');
    const points = [{ date: '2021-12-08', close: 107.18 }, ...POINTS];
    server.setResponses({ 'GET /companies/AAPL/prices': buildHistory('5Y', points) });

    await user.press(screen.getByRole(TAB_ROLE, { name: '5Y' }));

    expect(await screen.findByText('5Y +100.0%')).toBeOnTheScreen();
  });

  it('does not draw the previous range for one that is not cached offline', async () => {
    const { user } = await renderCompany();
    await screen.findByTestId('line-graph');
    await setOnline(false);

    await user.press(screen.getByRole(TAB_ROLE, { name: '5Y' }));

    expect(await screen.findByText('This range will load when you reconnect.')).toBeOnTheScreen();
  });

  it('keeps the price and offers a retry when the chart fails', async () => {
    const { user, server } = await renderCompany(
      {},
      { 'GET /companies/AAPL/prices': failWith(500, 'internal_error') },
    );
    const retry = await screen.findByRole('button', { name: 'Retry loading the chart' });
    expect(screen.getByTestId('company-price')).toHaveTextContent('$214.36');
    server.setResponses({ 'GET /companies/AAPL/prices': buildHistory() });

    await user.press(retry);

    expect(await screen.findByTestId('line-graph')).toBeOnTheScreen();
  });
});

describe('scrolling', () => {
  it('collapses the header and selects the tab of the section in view', async () => {
    await renderCompany();
    await screen.findByTestId('company-section-score');
    const blocks = [
      screen.getByTestId('company-overview'),
      ...screen.getAllByTestId(/^company-section-/),
    ];
    for (const block of blocks)
      fireEvent(block, 'layout', { nativeEvent: { layout: { height: 300 } } });

    scrollPage(900);

    expect(screen.getByRole(TAB_ROLE, { name: 'Analysts' })).toBeSelected();
    expect(within(screen.getByTestId('collapsed-price')).getByText('$214.36')).toBeOnTheScreen();
  });
});

describe('actions', () => {
  it('stars the company with a haptic', async () => {
    const { user, server } = await renderCompany({}, { 'PUT /favorites/AAPL': buildFavorite() });
    const star = await screen.findByRole('button', { name: 'Add to favourites' });
    server.setResponses({ 'GET /favorites': buildFavoriteList([buildFavorite()]) });

    await user.press(star);

    expect(await screen.findByRole('button', { name: 'Remove from favourites' })).toBeOnTheScreen();
    expect(server.getRequests('PUT /favorites/AAPL')).toHaveLength(1);
    expect(Haptics.impactAsync).toHaveBeenCalled();
  });

  it.each([
    ['Practice trade', 'practice'],
    ['Trade', 'live'],
  ])('%s opens the ticket in %s mode', async (name, mode) => {
    const { user, getCurrentRoute } = await renderCompany();

    await user.press(await screen.findByRole('button', { name }));

    expect(getCurrentRoute()).toEqual({ name: 'OrderTicket', params: { ticker: 'AAPL', mode } });
  });

  it('disables trading offline and says as of when the price is', async () => {
    await renderCompany();
    await screen.findByText('At close · Dec 8');

    await setOnline(false);

    expect(screen.getByTestId('company-price-time')).toHaveTextContent(
      /^As of Dec 8, 4:00\sPM ET$/,
    );
    expect(screen.getByRole('button', { name: 'Trade' })).toBeDisabled();
    expect(screen.getByText("You're offline.")).toBeOnTheScreen();
  });
});

describe('about', () => {
  it('shows the key figures', async () => {
    await renderCompany();

    expect(await screen.findByLabelText('Market cap: $182.4B')).toBeOnTheScreen();
    expect(screen.getByLabelText('P/E: 34.9')).toBeOnTheScreen();
    expect(screen.getByLabelText('52-week range: $141–$219')).toBeOnTheScreen();
  });

  it('expands a long description', async () => {
    const { user } = await renderCompany({ description: `${'Makes phones. '.repeat(12)}The end.` });
    const more = await screen.findByText('More');
    expect(screen.queryByText(/The end\./)).not.toBeOnTheScreen();

    await user.press(more);

    expect(screen.getByText(/The end\./)).toBeOnTheScreen();
  });
});

describe('unusual companies', () => {
  it('shows dashes and disables trading without a price', async () => {
    await renderCompany(
      { lastPrice: null, changePct: null, updatedAt: null, marketCap: null },
      { 'GET /companies/AAPL/prices': buildHistory('6M', []) },
    );

    expect(await screen.findByLabelText('Market cap: —')).toBeOnTheScreen();
    expect(screen.getByTestId('company-price')).toHaveTextContent('—');
    expect(screen.getByRole('button', { name: 'Practice trade' })).toBeDisabled();
  });

  it('shows a delisted company without score or trading', async () => {
    await renderCompany({ delistedOn: '2022-10-28', asOf: '2022-10-27' });

    expect(await screen.findByText('Delisted on Oct 28, 2022')).toBeOnTheScreen();
    expect(screen.getByText('Last traded · Oct 27, 2022')).toBeOnTheScreen();
    expect(screen.queryByRole(TAB_ROLE, { name: 'Score' })).not.toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Trade' })).not.toBeOnTheScreen();
  });

  it('offers Search for an unknown ticker', async () => {
    const { user, getCurrentRoute } = await renderCompany(
      {},
      { 'GET /companies/AAPL': failWith(404, 'company_not_found') },
    );

    await user.press(await screen.findByRole('button', { name: 'Search companies' }));

    expect(getCurrentRoute()).toEqual({ name: 'Tabs', params: { screen: 'Search' } });
  });

  it('shows a skeleton while a linked company loads', async () => {
    await renderCompany({}, { 'GET /companies/AAPL': PENDING });

    expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  });
});
