import { expect, test } from '../support/fixtures';
import { createUser } from '../support/users';

const EARNINGS_PATH = '/earnings/AAPL';
const CALENDAR_PATH = '/earnings-calendar';

test('earnings', async ({ page, openApp, capture, network }) => {
  await openApp('/company/AAPL', await createUser());
  await expect(page.getByText(/^Beat \d of/)).toBeVisible();
  await page.getByRole('tab', { name: 'Earnings' }).click();
  await capture('earnings-section', { narrow: true });
  await page.getByRole('tab', { name: 'Revenue' }).click();
  await capture('earnings-section-revenue');

  await page.getByRole('button', { name: /^Every quarter/ }).click();
  await expect(page.getByText('Typical surprise')).toBeVisible();
  await capture('earnings', { narrow: true });
  for (const [name, heading] of [
    ['growth', 'Year-over-year growth'],
    ['quarters', 'Every quarter'],
  ]) {
    await page.getByRole('heading', { name: heading }).evaluate((node) => node.scrollIntoView());
    await capture(`earnings-${name}`, { narrow: true });
  }

  await network.goOffline();
  await capture('earnings-offline');
});

test('earnings, stale with losses and no estimate', async ({ page, openApp, capture, network }) => {
  await network.transform('/earnings/INTC', (earnings) => ({
    ...earnings,
    isStale: true,
    nextReport: { ...earnings.nextReport, revenueEstimate: null, revenueGrowthPct: null },
  }));
  await openApp('/company/INTC/earnings', await createUser());
  await expect(page.getByText('No estimate yet')).toBeVisible();
  await capture('earnings-loss');
  await page.getByRole('button', { name: /^Show all/ }).scrollIntoViewIfNeeded();
  await capture('earnings-loss-quarters');
});

test('earnings, loading, failed and empty', async ({ page, openApp, capture, network }) => {
  await network.fail(EARNINGS_PATH);
  const release = await network.hold(EARNINGS_PATH);
  await openApp('/company/AAPL/earnings', await createUser());
  await capture('earnings-loading');

  await release();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('earnings-error');

  await network.transform(EARNINGS_PATH, (body) => ({ ...body, nextReport: null, history: [] }));
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('No earnings reports')).toBeVisible();
  await capture('earnings-empty');
});

test('earnings calendar', async ({ page, openApp, capture, network }) => {
  const user = await createUser();
  for (const ticker of ['AAPL', 'COST', 'ORCL']) {
    await user.request('PUT', `/favorites/${ticker}`, {});
  }
  await openApp('/', user);
  await expect(page.getByRole('button', { name: / earnings, / })).toHaveCount(2);
  await capture('earnings-reporting-soon', { narrow: true });

  await page.getByRole('button', { name: 'Calendar' }).click();
  await expect(page.getByText(/^EPS est\. /).first()).toBeVisible();
  await capture('earnings-calendar-favorites');

  const release = await network.hold(CALENDAR_PATH);
  await page.getByRole('tab', { name: 'All companies' }).click();
  await capture('earnings-calendar-loading');
  await release();
  await expect(page.getByText(/^EPS est\. /).first()).toBeVisible();
  await capture('earnings-calendar', { narrow: true });

  await page.getByRole('tab', { name: 'Reported' }).click();
  await expect(page.getByText(/ vs /).first()).toBeVisible();
  await capture('earnings-calendar-reported', { narrow: true });

  await network.fail(CALENDAR_PATH);
  await page.getByRole('tab', { name: 'Favourites' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('earnings-calendar-error');

  await network.transform(CALENDAR_PATH, (body) => ({ ...body, items: [], nextCursor: null }));
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('No results yet')).toBeVisible();
  await capture('earnings-calendar-empty');
});
