import { act, fireEvent, screen } from '@testing-library/react-native';

import { ApiError } from '../api/errors';
import { usePagedQuery } from '../api/paging';
import { useApi } from '../api/SessionProvider';
import { buildPage } from '../testing/builders';
import { renderComponent } from '../testing/render';
import { buildGraphSamples } from './charts/graphSamples';
import { PriceChart } from './charts/PriceChart';
import { getReadings } from './charts/timeSeriesLayout';
import { PagedList } from './PagedList';
import { QueryBoundary } from './QueryBoundary';
import { Text } from './Text';

const POINTS = [
  { date: '2026-12-04', value: 10 },
  { date: '2026-12-07', value: 14 },
  { date: '2026-12-08', value: 12 },
];

it.each([
  ['a first load', { fetchStatus: 'fetching' }, 'skeleton'],
  ['no cache while offline', { fetchStatus: 'paused' }, 'Not saved on this phone'],
  ['a server error', { error: new ApiError('internal_error', '', 500) }, 'Retry'],
  [
    'a server error with cached data',
    { data: 'content', error: new ApiError('internal_error', '', 500) },
    'content',
  ],
  [
    'cached data that is now deleted',
    { data: 'content', error: new ApiError('not_found', '', 404) },
    'not found',
  ],
  [
    'cached data that is now locked',
    { data: 'content', error: new ApiError('subscription_required', '', 403) },
    'locked',
  ],
])('QueryBoundary handles %s', async (_, state, expected) => {
  await renderComponent(
    <QueryBoundary
      query={{ fetchStatus: 'idle', ...state }}
      skeleton={<Text>skeleton</Text>}
      notFound={<Text>not found</Text>}
      locked={<Text>locked</Text>}
    >
      {(data) => <Text>{data}</Text>}
    </QueryBoundary>,
  );

  expect(screen.getByText(expected)).toBeVisible();
});

it('PagedList appends the page of nextCursor at the end of the list', async () => {
  function Letters() {
    const api = useApi();
    const query = usePagedQuery({
      queryKey: ['posts'],
      fetchPage: (cursor) => api.get('/posts', { query: { cursor } }),
    });
    return (
      <PagedList
        query={query}
        getKey={String}
        renderItem={(letter) => <Text>{letter}</Text>}
        empty={null}
      />
    );
  }
  const pages = { first: buildPage(['A'], 'second'), second: buildPage(['B']) };
  await renderComponent(<Letters />, {
    responses: { 'GET /posts': ({ query }) => pages[query.cursor ?? 'first'] },
  });

  fireEvent(await screen.findByText('A'), 'endReached');

  expect(await screen.findByText('B')).toBeVisible();
  expect(screen.getByText('A')).toBeVisible();
});

describe('PriceChart', () => {
  it('has a spoken summary', async () => {
    await renderComponent(<PriceChart label="AAPL price" points={POINTS} onSelect={jest.fn()} />);

    expect(
      screen.getByLabelText(
        'AAPL price: from $10.00 on Dec 4, 2026 to $12.00 on Dec 8, 2026. Low $10.00, high $14.00.',
      ),
    ).toBeVisible();
  });

  it('reports the pressed session across a weekend', async () => {
    const handleSelect = jest.fn();
    await renderComponent(
      <PriceChart label="AAPL price" points={POINTS} onSelect={handleSelect} />,
    );
    const { points, onPointSelected } = screen.getByTestId('line-graph').props;

    act(() => onPointSelected(points[1]));

    expect(handleSelect).toHaveBeenCalledWith({ date: '2026-12-07', value: 14 });
  });
});

it('resamples a dense series to every second pixel and keeps its ends', () => {
  const points = Array.from({ length: 1261 }, (_, index) => ({ date: '2026-12-08', value: index }));

  const values = buildGraphSamples(points, 360).map((sample) => Math.round(sample.value));

  expect(values).toEqual(Array.from({ length: 181 }, (_, step) => step * 7));
});

it('reads only stepped series after their last point', () => {
  const series = [
    { label: 'line', color: 'primary', points: POINTS },
    { label: 'steps', color: 'primary', points: POINTS, isStepped: true },
  ];

  expect(getReadings(series, '2026-12-09')).toEqual([
    { label: 'steps', color: 'primary', value: 12 },
  ]);
});
