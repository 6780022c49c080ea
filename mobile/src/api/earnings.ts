import { useQuery } from '@tanstack/react-query';

import type { QueryOf, Schemas } from './client';
import { usePagedQuery } from './paging';
import { useApi } from './SessionProvider';

export type CompanyEarnings = Schemas['CompanyEarnings'];
export type EarningsQuarter = Schemas['EarningsQuarter'];
export type EarningsCalendarItem = Schemas['EarningsCalendarItem'];
export type EarningsOutcome = Schemas['EarningsOutcome'];
export type CalendarScope = NonNullable<QueryOf<'/earnings-calendar'>['scope']>;
export type CalendarPeriod = NonNullable<QueryOf<'/earnings-calendar'>['period']>;

export function useEarningsQuery(ticker: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['earnings', 'company', ticker],
    queryFn: ({ signal }) => api.get('/earnings/{ticker}', { path: { ticker }, signal }),
  });
}

export function useEarningsCalendarQuery(scope: CalendarScope, period: CalendarPeriod) {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['earnings', 'calendar', scope, period],
    fetchPage: (cursor, signal) =>
      api.get('/earnings-calendar', { query: { scope, period, cursor }, signal }),
  });
}
