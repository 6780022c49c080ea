import { focusManager, useQuery } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { Button } from '../components/Button';
import { Text } from '../components/Text';
import { buildAccount, buildFavorite } from '../testing/builders';
import { emitChange, renderComponent, setOnline } from '../testing/render';
import { failWith, PENDING } from '../testing/server';
import { socketEvents } from '../testing/socket';
import { useFavoriteToggle } from './favorites';
import { useApi } from './SessionProvider';

function QueryProbe({ resource, meta }) {
  const api = useApi();
  const { data } = useQuery({ queryKey: [resource], queryFn: () => api.get('/probe'), meta });
  return <Text>{data ?? 'no data'}</Text>;
}

async function renderProbe(props, options = {}) {
  const result = await renderComponent(<QueryProbe {...props} />, {
    responses: { 'GET /probe': 'first' },
    ...options,
  });
  await screen.findByText('first');
  return result;
}

describe('live updates', () => {
  it.each([
    ['a socket reconnect', () => act(async () => socketEvents.emit('reconnect'))],
    [
      'a return from the background',
      () =>
        act(async () => [false, true].forEach((isFocused) => focusManager.setFocused(isFocused))),
    ],
    ['a return of the network', () => setOnline(false).then(() => setOnline(true))],
  ])('refetches after %s', async (_, trigger) => {
    const { server } = await renderProbe({ resource: 'news' });
    server.setResponses({ 'GET /probe': 'second' });

    await trigger();

    expect(await screen.findByText('second')).toBeVisible();
  });

  it.each([
    ['another resource', { resource: 'posts' }],
    ['a query that opted out', { resource: 'news', meta: { skipsLiveUpdates: true } }],
  ])('does not refetch %s', async (_, props) => {
    const { server } = await renderProbe(props);

    await emitChange('news');

    expect(server.getRequests('GET /probe')).toHaveLength(1);
  });
});

it.each([{ resource: 'targets', meta: { isPaid: true } }, { resource: 'scores' }])(
  'drops cached $resource when the subscription lapses',
  async (props) => {
    const { server } = await renderProbe(props, { account: { tier: 'subscriber' } });
    server.setResponses({ 'GET /me': buildAccount({ tier: 'free' }), 'GET /probe': PENDING });

    await emitChange('me');

    expect(await screen.findByText('no data')).toBeVisible();
  },
);

describe('useFavoriteToggle', () => {
  function Star() {
    const { isFavorite, toggleFavorite } = useFavoriteToggle('AAPL');
    return <Button label={isFavorite ? 'Starred' : 'Not starred'} onPress={toggleFavorite} />;
  }

  it('shows the star before the server responds', async () => {
    const { user } = await renderComponent(<Star />, {
      responses: { 'PUT /favorites/AAPL': PENDING },
    });

    await user.press(screen.getByRole('button'));

    expect(await screen.findByText('Starred')).toBeVisible();
  });

  it('removes the star and gives the reason when the server refuses', async () => {
    const { user } = await renderComponent(<Star />, {
      responses: { 'PUT /favorites/AAPL': failWith(409, 'favorite_limit_reached') },
    });

    await user.press(screen.getByRole('button'));

    expect(await screen.findByText(/up to 500 companies/)).toBeVisible();
    expect(await screen.findByText('Not starred')).toBeVisible();
  });

  it('sends a second tap only after the first response', async () => {
    let resolveFirstResponse;
    const firstResponse = new Promise((resolve) => (resolveFirstResponse = resolve));
    const { user, server } = await renderComponent(<Star />, {
      responses: { 'PUT /favorites/AAPL': firstResponse, 'DELETE /favorites/AAPL': null },
    });
    await user.press(screen.getByRole('button'));
    await user.press(await screen.findByRole('button', { name: 'Starred' }));
    expect(server.getRequests('DELETE /favorites/AAPL')).toEqual([]);

    resolveFirstResponse(buildFavorite());

    await waitFor(() => expect(server.getRequests('DELETE /favorites/AAPL')).toHaveLength(1));
  });
});
