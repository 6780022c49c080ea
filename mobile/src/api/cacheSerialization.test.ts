import { deserializeCache, serializeCache } from './cacheSerialization';

function buildQuery(queryKey, dataUpdatedAt = 0, data = {}) {
  return { queryKey, state: { data, dataUpdatedAt } };
}

function restoreQueries(queries, appVersion = '1.0.0') {
  const json = serializeCache({ clientState: { queries, mutations: [] } }, '1.0.0');
  return deserializeCache(json, appVersion).clientState.queries;
}

const COMPANY_QUERIES = Array.from({ length: 250 }, (_, index) =>
  buildQuery(['companies', index], index + 1),
);

it('stores the 200 most recent queries', () => {
  const indexes = restoreQueries(COMPANY_QUERIES).map(({ queryKey }) => queryKey[1]);

  expect([indexes.length, Math.min(...indexes)]).toEqual([200, 50]);
});

it.each(['me', 'favorites', 'account-state'])('stores an older %s query too', (resource) => {
  const query = buildQuery([resource]);

  expect(restoreQueries([query, ...COMPANY_QUERIES])).toContainEqual(query);
});

it('stores only the first page of a list', () => {
  const query = buildQuery(['news'], 0, {
    pages: ['first', 'second'],
    pageParams: [null, 'cursor'],
  });

  expect(restoreQueries([query])[0].state.data).toEqual({ pages: ['first'], pageParams: [null] });
});

it('keeps only the account state after an app update', () => {
  const draft = buildQuery(['account-state', 'post-draft']);

  expect(restoreQueries([buildQuery(['me']), draft], '1.1.0')).toEqual([draft]);
});
