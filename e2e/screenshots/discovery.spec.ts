import { expect, test } from '../support/fixtures';
import { createUser, getTestLogin } from '../support/users';

const COMPANY_ROW = { name: /Score \d+ out of 100/ };
const HOME_REQUESTS = /^\/(favorites|stats|earnings|news)/;

test('home', async ({ page, openApp, capture, network }) => {
  await openApp('/', await getTestLogin('subscriber'));
  await page.getByRole('button', COMPANY_ROW).first().waitFor();
  await expect(page.getByTestId('skeleton')).toHaveCount(0);
  await capture('home', { narrow: true });

  await page.getByRole('button', { name: 'Sort' }).click();
  await capture('home-sort');
  await page.getByRole('button', { name: 'Close', exact: true }).click();

  await network.goOffline();
  await capture('home-offline');

  const restore = await network.transform('/favorites', (body) => ({ ...body, isStale: true }));
  await network.goOnline();
  await page.getByText('Stale').first().waitFor();
  await capture('home-stale', { narrow: true });
  await restore();

  await network.goOffline();
  await network.fail('/favorites');
  await network.goOnline();
  await page.getByTestId('toast').waitFor();
  await capture('home-retry-toast');
});

test('home before it has data', async ({ page, openApp, capture, network }) => {
  const restore = await network.fail(HOME_REQUESTS);
  const release = await network.hold(HOME_REQUESTS);
  await openApp('/', await createUser());
  await capture('home-loading');

  await release();
  await expect(page.getByTestId('skeleton')).toHaveCount(0);
  await capture('home-error');

  await restore();
  await network.goOffline();
  await network.goOnline();
  await page.getByText('Add companies to follow').waitFor();
  await expect(page.getByTestId('skeleton')).toHaveCount(0);
  await capture('home-empty');
});

test('search', async ({ page, openApp, capture, network }) => {
  const searchField = page.getByRole('searchbox');
  const release = await network.hold('/rankings');
  await openApp('/search', await createUser());
  await capture('search-loading');

  await release();
  await page.getByRole('button', COMPANY_ROW).first().waitFor();
  await capture('search-rankings', { narrow: true });

  await searchField.fill('a');
  await page.getByRole('heading', { name: 'Companies', exact: true }).waitFor();
  await capture('search-results', { narrow: true });

  await page.getByRole('button', COMPANY_ROW).first().click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await searchField.fill('zzzzzz');
  await page.getByText('No company matches.').waitFor();
  await capture('search-empty');

  await page.getByRole('button', { name: 'Clear search' }).click();
  await page.getByRole('tab', { name: 'Rising' }).click();
  await page.getByRole('button', { name: /^Sector/ }).click();
  await capture('search-sector-filter');

  await page.getByRole('radio', { name: /Technology/ }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByTestId('skeleton').filter({ visible: true })).toHaveCount(0);
  await capture('search-rising');

  await network.fail('/companies');
  await searchField.fill('micro');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('search-error');

  await network.goOffline();
  await searchField.fill('am');
  await page.getByRole('heading', { name: 'Saved on this phone' }).waitFor();
  await capture('search-offline');
});
