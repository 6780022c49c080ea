import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { createUser } from '../support/users';

const SUMMARY_PATH = '/analyst/AAPL';

async function scrollToHeading(page: Page, name: string) {
  await page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}

async function scrollToSection(page: Page, expectedText: string) {
  await expect(page.getByText(expectedText).first()).toBeVisible();
  await page.getByRole('tab', { name: 'Analysts' }).click();
}

test('analysts', async ({ page, openApp, capture, network }) => {
  const release = await network.hold(SUMMARY_PATH);
  await openApp('/company/AAPL', await createUser());
  await scrollToSection(page, 'Market cap');
  await capture('analysts-section-loading');

  await release();
  await scrollToSection(page, 'average target');
  await capture('analysts-section', { narrow: true });

  await page.getByRole('button', { name: 'Target history and every firm' }).click();
  await expect(page.getByText(/say buy/)).toBeVisible();
  await capture('analysts', { narrow: true });
  await scrollToHeading(page, 'Ratings by month');
  await capture('analysts-ratings', { narrow: true });
  await scrollToHeading(page, 'Firm by firm');
  await expect(page.getByText(/targets reached/).first()).toBeVisible();
  await capture('analysts-firms', { narrow: true });

  await scrollToHeading(page, '12-month targets');
  await network.goOffline();
  await capture('analysts-offline');
});

test('analysts, stale with the price above every target', async ({
  page,
  openApp,
  capture,
  network,
}) => {
  await network.transform(SUMMARY_PATH, (summary) => ({
    ...summary,
    lastPrice: 7950,
    targetLow: 5664,
    targetMean: 6717.8,
    targetHigh: 7425,
    upsidePct: -15.5,
    buy: 0,
    hold: 3,
    sell: 6,
    consensus: 'sell',
    isStale: true,
  }));
  await openApp('/company/AAPL/analysts', await createUser());
  await page.getByRole('tab', { name: '5Y' }).click();
  await expect(page.getByText('2024', { exact: true })).toBeVisible();
  await capture('analysts-stale', { narrow: true });
});

test('analysts, no coverage', async ({ page, openApp, capture }) => {
  await openApp('/company/TWTR/analysts', await createUser());
  await expect(page.getByText('No analyst coverage')).toBeVisible();
  await capture('analysts-empty');
});

test('analysts, loading and failed', async ({ page, openApp, capture, network }) => {
  await network.fail(SUMMARY_PATH);
  const release = await network.hold(SUMMARY_PATH);
  await openApp('/company/AAPL/analysts', await createUser());
  await capture('analysts-loading');

  await release();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('analysts-error');
});
