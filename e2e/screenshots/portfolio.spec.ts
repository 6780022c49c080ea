import { expect, test } from '../support/fixtures';
import { createUser, getTestLogin } from '../support/users';

test('practice portfolio', async ({ page, openApp, network, capture }) => {
  await openApp('/portfolio', await getTestLogin('subscriber'));
  await expect(page.getByRole('img', { name: /Portfolio value/ })).toBeVisible();
  await capture('portfolio', { narrow: true });

  await page.getByRole('button', { name: 'Reset practice account' }).click();
  await capture('portfolio-reset');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'History' }).click();
  await expect(page.getByText('Bought AAPL')).toBeVisible();
  await capture('practice-history', { narrow: true });
  await page.getByRole('button', { name: 'Back' }).click();

  await network.goOffline();
  await page.getByRole('button', { name: 'Reset practice account' }).scrollIntoViewIfNeeded();
  await capture('portfolio-offline');
});

test('practice portfolio states', async ({ page, openApp, network, capture }) => {
  const restore = await network.fail('/practice');
  const release = await network.hold('/practice');
  await openApp('/portfolio', await createUser());
  await capture('portfolio-loading');

  await release();
  await expect(page.getByRole('button', { name: 'Retry' }).first()).toBeVisible();
  await capture('portfolio-error');

  await restore();
  await network.transform('/practice', (portfolio) => ({ ...portfolio, isStale: true }));
  await page.getByRole('button', { name: 'Retry' }).first().click();
  await expect(page.getByText('No positions yet')).toBeVisible();
  await capture('portfolio-empty-stale');
});

test('empty practice history', async ({ page, openApp, capture }) => {
  await openApp('/practice/history', await createUser());
  await expect(page.getByText('No trades yet')).toBeVisible();
  await capture('practice-history-empty');
});
