import { randomUUID } from 'node:crypto';

import { runControlAction } from '../support/control';
import { expect, test } from '../support/fixtures';
import { createUser } from '../support/users';

const buildTitle = () => `Apple opens store ${randomUUID().slice(0, 8)}`;

test('a new story arrives without a reload and opens in the app', async ({ page, openApp }) => {
  const title = buildTitle();
  await openApp('/news', await createUser());
  await page.getByTestId('news-screen').getByRole('link').first().waitFor();

  await runControlAction('publish-story', { title });
  await page.getByRole('button', { name: /new stor(y|ies)/ }).click();
  await page.getByRole('link', { name: title }).click();

  await expect(page.frameLocator('iframe').getByRole('heading', { name: title })).toBeVisible();
});

test("a favourite's new story reaches Home and the Favourites news", async ({ page, openApp }) => {
  const title = buildTitle();
  const user = await createUser();
  await user.request('PUT', '/favorites/AAPL', {});
  await openApp('/', user);
  await page
    .getByRole('link', { name: /ago$|Just now$/ })
    .first()
    .waitFor();

  await runControlAction('publish-story', { title });
  await expect(page.getByRole('link', { name: title })).toBeVisible();
  await page.getByRole('tab', { name: 'News' }).click();
  await page.getByRole('tab', { name: 'Favourites' }).click();

  await expect(page.getByTestId('news-screen').getByRole('link', { name: title })).toBeVisible();
});
