import { screen } from '@testing-library/react-native';

import { TAB_ROLE } from '../../components/Touchable';
import { buildAccount, buildCompany, FRESH } from '../../testing/builders';
import { emitChange, renderComponent, renderScreen } from '../../testing/render';
import {
  buildBandStatistics,
  buildBreakdown,
  buildScore,
  PAID_SCORE_FIELDS,
} from '../../testing/scoreBuilders';
import { failWith, type Responses } from '../../testing/server';
import { FactorsScreen } from './FactorsScreen';
import { ScoreSection } from './ScoreSection';

const HISTORY = [
  { date: '2025-12-08', total: 40 },
  { date: '2026-12-08', total: 86 },
];

function renderSection(responses: Responses = {}, tier: 'free' | 'subscriber' = 'free') {
  return renderComponent(<ScoreSection ticker="AAPL" />, {
    account: { tier },
    responses: {
      'GET /scores/AAPL': buildScore(tier === 'subscriber' ? PAID_SCORE_FIELDS : {}),
      'GET /scores/AAPL/history': { ticker: 'AAPL', items: HISTORY, ...FRESH },
      'GET /scores/AAPL/peers': {
        industry: 'Hardware',
        items: [buildCompany({ ticker: 'DELL' })],
        ...FRESH,
      },
      'GET /stats/bands': buildBandStatistics(),
      ...responses,
    },
  });
}

function renderFactors(response: unknown = buildBreakdown(), factor?: string) {
  return renderScreen(FactorsScreen, {
    params: { ticker: 'AAPL', factor },
    responses: { 'GET /scores/AAPL/factors': response },
  });
}

describe('ScoreSection', () => {
  it('shows the score, its band and its 30-day change', async () => {
    await renderSection({ 'GET /scores/AAPL': buildScore({ scoreChange: -4 }) });

    expect(
      await screen.findByRole('img', { name: 'Score 86 out of 100, Very strong' }),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Down 4 points in 30 days')).toBeOnTheScreen();
  });

  it('does not claim that a score of 100 ranks above every company', async () => {
    await renderSection({ 'GET /scores/AAPL': buildScore({ total: 100 }) });

    expect(
      await screen.findByText('Ranks in the top 1% of the companies we score.'),
    ).toBeOnTheScreen();
  });

  it('opens the Paywall from the factor lock', async () => {
    const { user, getCurrentRoute } = await renderSection();

    await user.press(await screen.findByRole('button', { name: /See why it scores 86/ }));

    expect(getCurrentRoute().name).toBe('Paywall');
  });

  it("opens a factor's detail from its bar", async () => {
    const { user, getCurrentRoute } = await renderSection({}, 'subscriber');

    await user.press(
      await screen.findByRole('button', { name: 'Value 34 out of 100, weight 21%' }),
    );

    expect(getCurrentRoute()).toEqual({
      name: 'Factors',
      params: { ticker: 'AAPL', factor: 'value' },
    });
  });

  it('locks the factors again when the subscription lapses', async () => {
    const { server } = await renderSection({}, 'subscriber');
    await screen.findByRole('button', { name: /^Quality 91/ });

    server.setResponses({ 'GET /me': buildAccount(), 'GET /scores/AAPL': buildScore() });
    await emitChange('me');

    expect(await screen.findByRole('button', { name: /See why it scores 86/ })).toBeOnTheScreen();
  });

  it("links a score of 80 to the top band's return", async () => {
    const { user, getCurrentRoute } = await renderSection({
      'GET /scores/AAPL': buildScore({ total: 80 }),
    });

    await user.press(await screen.findByText('Scores of 80–100 returned +9.0% a year'));

    expect(getCurrentRoute().name).toBe('TrackRecord');
  });

  it('summarizes the history chart for screen readers', async () => {
    await renderSection();

    expect(
      await screen.findByRole('img', { name: /from 40 on Dec 8, 2025 to 86 on Dec 8, 2026/ }),
    ).toBeOnTheScreen();
  });

  it('opens a peer', async () => {
    const { user, getCurrentRoute } = await renderSection();

    await user.press(await screen.findByRole('button', { name: /^DELL/ }));

    expect(getCurrentRoute()).toEqual({ name: 'Company', params: { ticker: 'DELL' } });
  });

  it('says why a company has no score, without a lock', async () => {
    await renderSection({
      'GET /scores/AAPL': buildScore({ total: null, unscoredReason: 'short_price_history' }),
    });

    expect(await screen.findByText(/needs six months of trading/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Locked/ })).toBeNull();
  });

  it('tags a stale score', async () => {
    await renderSection({ 'GET /scores/AAPL': buildScore({ isStale: true }) });

    expect(await screen.findByText('Stale')).toBeOnTheScreen();
  });

  it('recovers from an error with Retry', async () => {
    const { user, server } = await renderSection({ 'GET /scores/AAPL': failWith(500) });
    const retryButton = await screen.findByRole('button', { name: 'Retry' });

    server.setResponses({ 'GET /scores/AAPL': buildScore() });
    await user.press(retryButton);

    expect(await screen.findByText('Very strong')).toBeOnTheScreen();
  });
});

describe('FactorsScreen', () => {
  it("explains today's largest weight", async () => {
    await renderFactors();

    expect(
      await screen.findByText(/^Momentum counts most today.*calmer than usual/),
    ).toBeOnTheScreen();
  });

  it('names no leading factor when the weights are equal', async () => {
    const factors = buildBreakdown().factors.map((factor) => ({ ...factor, weight: 0.25 }));
    await renderFactors(buildBreakdown({ factors, weightDriver: null }));

    expect(await screen.findByText(/count equally today/)).toBeOnTheScreen();
  });

  it('compares strengths and weaknesses with their own group', async () => {
    await renderFactors();

    expect(await screen.findByText('Ranks above 93% of its sector')).toBeOnTheScreen();
    expect(screen.getByText('Ranks above 8% of the market')).toBeOnTheScreen();
  });

  it('orders the moves by their weighted effect', async () => {
    await renderFactors();

    const [first, second] = await screen.findAllByLabelText(/: from \d+ to \d+$/);

    expect(first).toHaveAccessibleName('Momentum: from 25 to 20');
    expect(second).toHaveAccessibleName('Quality: from 81 to 91');
  });

  it("shows a metric's value and median on its factor's tab", async () => {
    const { user } = await renderFactors();

    await user.press((await screen.findAllByRole(TAB_ROLE, { name: 'Quality' }))[0]);

    expect(screen.getByText('Compared with Technology')).toBeOnTheScreen();
    expect(screen.getByText('25.3%')).toBeOnTheScreen();
    expect(screen.getByText('Sector median 12.0%')).toBeOnTheScreen();
  });

  it('shows a missing metric as left out', async () => {
    await renderFactors(buildBreakdown(), 'quality');

    expect(await screen.findByText('Not available, so left out')).toBeOnTheScreen();
    expect(screen.getByText('—')).toBeOnTheScreen();
  });

  it('opens the Paywall for a free user', async () => {
    const { user, getCurrentRoute } = await renderFactors(failWith(403, 'subscription_required'));

    await user.press(await screen.findByRole('button', { name: /Locked/ }));

    expect(getCurrentRoute().name).toBe('Paywall');
  });

  it('says when the company has no score', async () => {
    await renderFactors(failWith(404, 'score_not_found'));

    expect(await screen.findByText('AAPL has no score')).toBeOnTheScreen();
  });
});
