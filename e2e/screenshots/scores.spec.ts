import type { Locator, Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { createUser, getTestLogin } from '../support/users';

function findHeading(page: Page, name: string | RegExp): Locator {
  return page.getByRole('heading', { name }).last();
}

async function scrollToCenter(locator: Locator): Promise<void> {
  await locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

test('score and factors', async ({ page, openApp, capture, network }) => {
  await openApp('/company/AAPL', await getTestLogin('subscriber'));
  await scrollToCenter(page.getByRole('button', { name: /^Value \d+/ }));
  await capture('score', { narrow: true });
  await scrollToCenter(page.getByText(/^Scores of/));
  await capture('score-history', { narrow: true });

  const release = await network.hold('/scores/AAPL/factors');
  await page.getByRole('button', { name: /^Quality \d+/ }).click();
  await expect(page.getByTestId('factors-screen').getByLabel('Loading')).toBeVisible();
  await capture('factors-loading');
  await release();
  await expect(page.getByText('Return on assets', { exact: true })).toBeVisible();
  await capture('factors-quality', { narrow: true });

  await page.getByRole('tab', { name: 'Overview' }).click();
  await capture('factors', { narrow: true });
  await scrollToCenter(findHeading(page, 'What moved in 30 days'));
  await capture('factors-moves', { narrow: true });
});

test('locked, stale and missing scores', async ({ page, openApp, capture, network }) => {
  await network.transform('/scores/AAPL', (score) => ({ ...score, isStale: true }));
  await network.transform('/scores/AAP', (score) => ({
    ...score,
    total: null,
    unscoredReason: 'short_price_history',
  }));
  await openApp('/company/AAPL', await createUser());
  await scrollToCenter(page.getByRole('button', { name: /^See why it scores/ }));
  await capture('score-locked-stale', { narrow: true });

  await openApp('/company/AAP');
  await scrollToCenter(page.getByText(/needs six months/));
  await capture('score-missing');

  await openApp('/company/AAPL/factors');
  await expect(page.getByRole('button', { name: /^See what drives the score/ })).toBeVisible();
  await capture('factors-locked');
});

test('track record', async ({ page, openApp, capture, network }) => {
  const restore = await network.fail('/stats/bands');
  await openApp('/track-record', await createUser());
  const retryButton = page
    .getByTestId('track-record-screen')
    .getByRole('button', { name: 'Retry' });
  await expect(retryButton).toBeVisible();
  await capture('track-record-error');

  await restore();
  const release = await network.hold('/stats/bands');
  await retryButton.click();
  await capture('track-record-loading');
  await release();
  await expect(page.getByText(/^Return per year/)).toBeVisible();
  await capture('track-record', { narrow: true });

  await page.getByRole('button', { name: 'By year' }).click();
  await expect(page.getByRole('radio', { name: '2022' })).toBeVisible();
  await capture('track-record-period');
  await page.getByRole('radio', { name: '2022' }).click();
  await expect(page.getByRole('radio', { name: '2022' })).toBeHidden();
  await scrollToCenter(findHeading(page, 'Year by year'));
  await capture('track-record-year', { narrow: true });

  await network.goOffline();
  await scrollToCenter(findHeading(page, 'Risk and trading'));
  await capture('track-record-risk-offline', { narrow: true });
});

test('no track record', async ({ page, openApp, capture, network }) => {
  await network.fail('/stats/bands', 404, 'track_record_unavailable');
  await openApp('/track-record', await createUser());
  await expect(page.getByText('No track record yet')).toBeVisible();
  await capture('track-record-empty');
});
