import { screen } from '@testing-library/react-native';

import { renderComponent, renderScreen } from '../../testing/render';
import { buildBandStatistics, buildPortfolio } from '../../testing/scoreBuilders';
import { failWith } from '../../testing/server';
import { buildBarScale } from './barScale';
import { TrackRecordCard } from './TrackRecordCard';
import { TrackRecordScreen } from './TrackRecordScreen';

function renderTrackRecord(response: unknown = buildBandStatistics()) {
  return renderScreen(TrackRecordScreen, { responses: { 'GET /stats/bands': response } });
}

function renderCard(response: unknown) {
  return renderComponent(<TrackRecordCard />, { responses: { 'GET /stats/bands': response } });
}

describe('TrackRecordScreen', () => {
  it('shows the period, the headline returns and the past-performance label', async () => {
    await renderTrackRecord();

    expect(await screen.findByText('Return per year, Dec 2021 to Dec 2026')).toBeOnTheScreen();
    expect(screen.getByLabelText('Top 80–100: +9.0%')).toBeOnTheScreen();
    expect(screen.getByLabelText('Bottom 0–20: +9.4%')).toBeOnTheScreen();
    expect(screen.getByText(/Past performance is no guarantee/)).toBeOnTheScreen();
  });

  it.each([
    [10.63, /trailed the market by 1\.6 points a year, and trailed the bottom band by 0\.4/],
    [-2, /beat the market by 11\.0 points/],
    [9.04, /matched the market/],
  ])('states the outcome against a market return of %s%%', async (marketPct, expectedText) => {
    await renderTrackRecord(buildBandStatistics({ benchmark: buildPortfolio(marketPct) }));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it("shows every band's return for a chosen year", async () => {
    const { user } = await renderTrackRecord();

    await user.press(await screen.findByRole('button', { name: 'By year' }));
    await user.press(await screen.findByRole('radio', { name: '2022' }));

    expect(screen.getByLabelText('61–79: -8.5%')).toBeOnTheScreen();
    expect(screen.getByLabelText('All stocks: -8.4%')).toBeOnTheScreen();
  });

  it('marks a partial year', async () => {
    await renderTrackRecord();

    expect(await screen.findByLabelText(/^2021, from Dec 8, Top 80–100 \+1\.0%/)).toBeOnTheScreen();
  });

  it('shows the drawdown, and no turnover for the market', async () => {
    await renderTrackRecord();

    expect(
      await screen.findByLabelText(/^Market, .*Worst fall -24\.5%, Turnover —$/),
    ).toBeOnTheScreen();
  });

  it('labels simulated returns', async () => {
    await renderTrackRecord(buildBandStatistics({ isSimulated: true }));

    expect(await screen.findByText(/These are not real returns/)).toBeOnTheScreen();
  });

  it('links to the method before the first backtest', async () => {
    const { user, getCurrentRoute } = await renderTrackRecord(
      failWith(404, 'track_record_unavailable'),
    );

    await user.press(await screen.findByRole('button', { name: 'How we test' }));

    expect(getCurrentRoute()).toEqual({ name: 'Methodology', params: { topic: 'record' } });
  });
});

describe('TrackRecordCard', () => {
  it('opens the track record', async () => {
    const { user, getCurrentRoute } = await renderCard(buildBandStatistics());

    await user.press(await screen.findByText('Five years of returns, band by band'));

    expect(getCurrentRoute().name).toBe('TrackRecord');
  });

  it('does not call a shorter period five years', async () => {
    await renderCard(buildBandStatistics({ isFiveYears: false, startDate: '2024-03-01' }));

    expect(await screen.findByText('Returns since Mar 2024, band by band')).toBeOnTheScreen();
  });
});

describe('buildBarScale', () => {
  it('draws a loss and a gain on opposite sides of zero', () => {
    const getExtent = buildBarScale([-10, 30]);

    expect([getExtent(-10), getExtent(30)]).toEqual([
      { start: 0, length: 0.25 },
      { start: 0.25, length: 0.75 },
    ]);
  });

  it('draws no bar when every return is zero', () => {
    expect(buildBarScale([0, 0])(0)).toEqual({ start: 0, length: 0 });
  });
});
