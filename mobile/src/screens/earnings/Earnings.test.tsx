import { act, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { CompanyEarnings, EarningsQuarter } from '../../api/earnings';
import { TAB_ROLE } from '../../components/Touchable';
import {
  buildCompany,
  buildFavorite,
  buildFavoriteList,
  buildPage,
  FRESH,
} from '../../testing/builders';
import { renderComponent, renderScreen } from '../../testing/render';
import type { RecordedRequest } from '../../testing/server';
import { EarningsCalendarScreen } from './EarningsCalendarScreen';
import { EarningsScreen } from './EarningsScreen';
import { EarningsSection } from './EarningsSection';
import { describeGrowth, describeSurprise, formatFigure } from './metrics';
import { ReportingSoonSection } from './ReportingSoonSection';
import { describeEstimates, describeNextReport } from './reportText';

const EARNINGS_ROUTE = 'GET /earnings/AAPL';
const CALENDAR_ROUTE = 'GET /earnings-calendar';

const REPORTED: EarningsQuarter = {
  period: '2026-09-30',
  reportDate: '2026-10-29',
  reportTime: 'after_close',
  epsEstimate: 1.62,
  epsActual: 1.77,
  epsSurprisePct: 9.26,
  epsOutcome: 'beat',
  epsYearAgo: 1.5,
  epsGrowthPct: 18,
  revenueEstimate: 12e9,
  revenueActual: 11.88e9,
  revenueSurprisePct: -1,
  revenueOutcome: 'missed',
  revenueYearAgo: 10.8e9,
  revenueGrowthPct: 10,
  priceMovePct: -3.2,
};
const UPCOMING: EarningsQuarter = {
  ...REPORTED,
  period: '2026-12-31',
  reportDate: '2027-01-28',
  epsEstimate: 1.85,
  epsActual: null,
  epsOutcome: null,
  revenueEstimate: 12.4e9,
  revenueActual: null,
  revenueOutcome: null,
};
const EARNINGS: CompanyEarnings = {
  ...FRESH,
  ticker: 'AAPL',
  nextReport: UPCOMING,
  daysUntilNextReport: 51,
  history: [REPORTED],
  epsRecord: { quarterCount: 12, beatCount: 10, beatStreak: 4, medianSurprisePct: 5.2 },
  revenueRecord: null,
  averageMovePct: 3.2,
};

function renderSection(changes: Partial<CompanyEarnings> = {}) {
  return renderComponent(<EarningsSection ticker="AAPL" />, {
    responses: { [EARNINGS_ROUTE]: { ...EARNINGS, ...changes } },
  });
}

function renderDetail(changes: Partial<CompanyEarnings> = {}) {
  return renderScreen(EarningsScreen, {
    params: { ticker: 'AAPL' },
    responses: { [EARNINGS_ROUTE]: { ...EARNINGS, ...changes } },
  });
}

describe('section', () => {
  test('shows the next report, the beat record and the results', async () => {
    await renderSection();

    expect(await screen.findByText('Next report Jan 28, after close')).toBeOnTheScreen();
    expect(screen.getByText('Expected $1.85 a share on $12.4B')).toBeOnTheScreen();
    expect(screen.getByText('Beat 1 of 1')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Sep 2026: expected $1.62, actual $1.77, surprise +9.3%'),
    ).toBeOnTheScreen();
  });

  test('switches to revenue', async () => {
    const { user } = await renderSection();

    await user.press(await screen.findByRole(TAB_ROLE, { name: 'Revenue' }));

    expect(screen.getByText('Beat 0 of 1')).toBeOnTheScreen();
    expect(screen.getByText('$11.88B')).toBeOnTheScreen();
  });

  test('labels a fiscal quarter that ends on January 31 by its period end', async () => {
    await renderSection({ history: [{ ...REPORTED, period: '2026-01-31' }] });

    expect(await screen.findByText('Jan 2026')).toBeOnTheScreen();
  });

  test('shows the figures of a quarter under a press', async () => {
    await renderSection();
    await screen.findByText('Beat 1 of 1');

    await act(async () => getByGestureTestId('Earnings per share').handlers.onUpdate({ x: 0 }));

    expect(screen.getByTestId('chart-readout')).toHaveTextContent(/Sep 2026.*Actual \$1\.77/);
  });

  test.each([
    [{ nextReport: null }, 'No next report is scheduled'],
    [{ history: [] }, 'Results appear here after its first report.'],
    [{ nextReport: null, history: [] }, 'No earnings reports'],
    [{ isStale: true }, 'Stale'],
  ])('explains %j', async (changes, expectedText) => {
    await renderSection(changes);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('screen', () => {
  test('shows the countdown, record, growth and price move', async () => {
    await renderDetail();

    expect(await screen.findByText('In 51 days')).toBeOnTheScreen();
    expect(screen.getByLabelText('Beat: 10 of 12')).toBeOnTheScreen();
    expect(screen.getByText(/^Earnings per share grew 18\.0%/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/\+18\.0% YoY\. Stock -3\.2%/)).toBeOnTheScreen();
  });

  test('explains a metric without estimates', async () => {
    const { user } = await renderDetail();

    await user.press(await screen.findByRole(TAB_ROLE, { name: 'Revenue' }));

    expect(screen.getByText(/had no estimates to compare with/)).toBeOnTheScreen();
  });

  test('expands to the full history', async () => {
    const history = Array.from({ length: 9 }, (_, index) => ({
      ...REPORTED,
      period: `${2026 - index}-09-30`,
    }));
    const { user } = await renderDetail({ history });

    await user.press(await screen.findByText('Show all 9 quarters'));

    expect(screen.getByText('Sep 2018')).toBeOnTheScreen();
  });
});

describe('calendar', () => {
  const reports = [
    { ...REPORTED, reportDate: '2026-12-08', company: buildCompany({ ticker: 'HLX' }) },
    { ...UPCOMING, reportDate: '2026-12-10', company: buildCompany({ ticker: 'ORBT' }) },
  ];
  const responses = {
    [CALENDAR_ROUTE]: ({ query }: RecordedRequest) => ({
      ...buildPage(query.scope === 'all' ? reports : []),
      today: '2026-12-08',
    }),
  };

  test('lists all companies by day for a user without favorites', async () => {
    await renderScreen(EarningsCalendarScreen, { responses });

    expect(await screen.findByText('Today')).toBeOnTheScreen();
    expect(screen.getByText('Beat +9.3%')).toBeOnTheScreen();
    expect(screen.getByText('Thu, Dec 10')).toBeOnTheScreen();
    expect(screen.getByText('EPS est. $1.85')).toBeOnTheScreen();
  });

  test('offers all companies when no favorite reports', async () => {
    const { user } = await renderScreen(EarningsCalendarScreen, {
      responses: { ...responses, 'GET /favorites': buildFavoriteList([buildFavorite()]) },
    });

    await user.press(await screen.findByText('Show all companies'));

    expect(await screen.findByText('EPS est. $1.85')).toBeOnTheScreen();
  });

  test('opens the earnings of a company that reports soon', async () => {
    const { user, getCurrentRoute } = await renderComponent(<ReportingSoonSection />, {
      responses,
    });

    await user.press(await screen.findByLabelText('ORBT earnings, Thu, Dec 10, After close'));

    expect(getCurrentRoute()).toMatchObject({ name: 'Earnings', params: { ticker: 'ORBT' } });
  });
});

describe('text', () => {
  test.each([
    [-0.5, 12.4e9, 'Expected a loss of $0.50 a share on $12.4B'],
    [0, null, 'Expected $0.00 a share'],
    [null, 12.4e9, 'Expected revenue of $12.4B'],
    [null, null, 'No estimates yet'],
  ])('describes estimates of %p and %p', (epsEstimate, revenueEstimate, expected) => {
    expect(describeEstimates({ ...UPCOMING, epsEstimate, revenueEstimate })).toBe(expected);
  });

  test.each([
    [0, 'Next report today'],
    [-1, 'Awaiting the results of Jan 28'],
  ])('describes a report without a time in %d days', (dayCount, expected) => {
    expect(describeNextReport({ ...UPCOMING, reportTime: null }, dayCount)).toBe(expected);
  });

  test.each([
    [0.1, 'Up from a loss'],
    [-0.5, 'Smaller loss'],
    [-2, 'Larger loss'],
  ])('describes growth from -1 to %d in words', (epsActual, expected) => {
    const quarter = { ...REPORTED, epsYearAgo: -1, epsActual, epsGrowthPct: null };

    expect(describeGrowth(quarter, 'eps')).toBe(expected);
  });

  test('describes a surprise against an estimate of 0 without a percentage', () => {
    expect(describeSurprise('beat', null).label).toBe('Beat');
  });

  test.each([
    [119_575e6, '$119.6B'],
    [4_961_535_000, '$4.96B'],
    [null, '—'],
  ])('formats revenue of %p', (revenue, expected) => {
    expect(formatFigure(revenue, 'revenue')).toBe(expected);
  });
});
