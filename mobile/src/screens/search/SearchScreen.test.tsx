import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { TAB_ROLE } from '../../components/Touchable';
import { buildCompany, buildPage } from '../../testing/builders';
import { renderScreen, setOnline } from '../../testing/render';
import { failWith } from '../../testing/server';
import { SearchScreen } from './SearchScreen';

const ADVANCE = buildCompany({
  ticker: 'AAP',
  name: 'Advance Auto Parts',
  exchange: 'NYSE',
  score: 31,
});
const ADVANCE_ROW = { name: /^AAP, Advance/ };
const RANKINGS = {
  ...buildPage([{ ...buildCompany(), scoreChange: 9 }]),
  totalCount: 640,
  sectors: ['Energy', 'Technology'],
};

async function renderSearch(responses = {}) {
  const result = await renderScreen(SearchScreen, {
    responses: { 'GET /rankings': RANKINGS, 'GET /companies': buildPage([ADVANCE]), ...responses },
  });
  await screen.findByText('Highest of 640 companies');
  return result;
}

function enterText(text) {
  fireEvent.changeText(screen.getByPlaceholderText('Company or ticker'), text);
}

it('sends one request for text typed without a pause', async () => {
  const { server } = await renderSearch();

  ['A', 'AA', 'AAP '].forEach(enterText);

  await screen.findByRole('button', ADVANCE_ROW);
  expect(server.getRequests('GET /companies').map(({ query }) => query)).toEqual([{ q: 'AAP' }]);
});

it("shows a result's ticker, name, exchange and score", async () => {
  await renderSearch();

  enterText('AAP');

  expect(await screen.findByLabelText(/^AAP, Advance Auto Parts, NYSE, .*Score 31 /)).toBeVisible();
});

it('says when no company matches', async () => {
  await renderSearch({ 'GET /companies': buildPage([]) });

  enterText('zzzz');

  expect(await screen.findByText('No company matches.')).toBeVisible();
});

it('repeats a failed search on Retry', async () => {
  const { user, server } = await renderSearch({ 'GET /companies': failWith(500) });
  enterText('AAP');
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  server.setResponses({ 'GET /companies': buildPage([ADVANCE]) });

  await user.press(retryButton);

  expect(await screen.findByRole('button', ADVANCE_ROW)).toBeVisible();
});

it('searches cached companies while offline', async () => {
  const { server } = await renderSearch();
  await setOnline(false);

  enterText('apple');

  expect(await screen.findByText('Saved on this phone')).toBeVisible();
  expect(screen.getByRole('button', { name: /^AAPL/ })).toBeVisible();
  expect(server.getRequests('GET /companies')).toEqual([]);
});

it('shows the score change in the rising ranking', async () => {
  const { user } = await renderSearch();

  await user.press(screen.getByRole(TAB_ROLE, { name: 'Rising' }));

  expect(await screen.findByText('+9 pts')).toBeVisible();
});

it('filters the ranking by sector and size', async () => {
  const { user, server } = await renderSearch();

  await user.press(screen.getByLabelText('Sector: All sectors'));
  await user.press(screen.getByText('Energy'));
  await user.press(screen.getByLabelText('Company size: Any size'));
  await user.press(screen.getByText('Small'));

  await waitFor(() =>
    expect(server.getRequests('GET /rankings').at(-1).query).toEqual({
      order: 'top',
      sector: 'Energy',
      size: 'small',
    }),
  );
});
