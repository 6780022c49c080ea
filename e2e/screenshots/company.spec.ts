import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { createUser, getTestLogin } from '../support/users';

async function waitForContent(page: Page) {
  await expect(page.getByTestId('company-price')).toBeVisible();
  await expect(page.getByTestId('skeleton').filter({ visible: true })).toHaveCount(0);
}

async function openSection(page: Page, name: string) {
  const tab = page.getByRole('tab', { name, exact: true });
  await tab.click();
  await expect(tab).toHaveAttribute('aria-selected', 'true');
}

test('company, top to bottom', async ({ page, openApp, network, capture }) => {
  await openApp('/company/AAPL', await getTestLogin('subscriber'));
  await waitForContent(page);
  await capture('company', { narrow: true });

  await page.getByRole('tab', { name: '5Y' }).first().click();
  await expect(page.getByText(/^5Y [+-]/)).toBeVisible();
  await page.getByRole('img', { name: /^AAPL price: from/ }).hover();
  await page.mouse.down();
  await expect(page.getByTestId('company-price-time')).toHaveText(/\d{4}$/);
  await capture('company-chart-pressed');
  await page.mouse.up();

  for (const name of ['Target', 'Earnings', 'News']) {
    await openSection(page, name);
    await capture(`company-tab-${name.toLowerCase()}`);
  }
  await openSection(page, 'About');
  await capture('company-tab-about', { narrow: true });

  await page.getByTestId('company-scroll').evaluate((element) => (element.scrollTop = 0));
  await network.goOffline();
  await capture('company-offline', { narrow: true });
});

test('company while loading, failing and stale', async ({ page, openApp, network, capture }) => {
  const releaseCompany = await network.hold('/companies/AAP');
  await network.fail('/companies/AAP/prices');
  await openApp('/company/AAP', await createUser());
  await capture('company-loading');

  await releaseCompany();
  await expect(page.getByText("Couldn't load the chart")).toBeVisible();
  await capture('company-chart-error');

  await network.transform('/companies/BRK.B', (company) => ({
    ...company,
    name: 'Berkshire Hathaway Consolidated International Holdings Corporation',
    lastPrice: 748_210.55,
    priceEarningsRatio: null,
    isStale: true,
  }));
  await openApp('/company/BRK.B');
  await waitForContent(page);
  await capture('company-stale-long-name', { narrow: true });

  await network.fail('/companies/KO');
  await openApp('/company/KO', await createUser());
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('company-error');
});

test('delisted and unknown companies', async ({ page, openApp, capture }) => {
  await openApp('/company/TWTR', await createUser());
  await waitForContent(page);
  await capture('company-delisted');

  await openApp('/company/NOPE');
  await expect(page.getByText("We couldn't find NOPE")).toBeVisible();
  await capture('company-not-found');
});
