import { runControlAction } from '../support/control';
import { expect, test } from '../support/fixtures';
import { createUser, getTestLogin } from '../support/users';

const STORY = { name: /(ago|Just now)$/ };
const STORY_PAGES = '**/news/stories/*';

test('news', async ({ page, openApp, capture, network }) => {
  const stories = page.getByTestId('news-screen').getByRole('link');
  await openApp('/news', await getTestLogin('subscriber'));
  await stories.first().waitFor();
  await capture('news', { narrow: true });

  await runControlAction('publish-story', {
    title: 'Apple and Microsoft sign a $640 million chip supply deal with NVIDIA',
  });
  await page.getByRole('button', { name: /new stor/ }).waitFor();
  await capture('news-new-stories');

  await page.getByRole('tab', { name: 'Favourites' }).click();
  await stories.first().waitFor();
  await capture('news-favorites', { narrow: true });

  await stories.first().click();
  await page.frameLocator('iframe').getByRole('heading').waitFor();
  await capture('article', { narrow: true });
  await page.getByRole('button', { name: 'Back' }).click();

  await page.route(STORY_PAGES, () => undefined);
  await stories.nth(1).click();
  await page.getByRole('progressbar', { name: 'Loading page' }).waitFor();
  await capture('article-loading');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.route(STORY_PAGES, (route) => route.abort());
  await stories.nth(2).click();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('article-error');
  await page.getByRole('button', { name: 'Back' }).click();

  await network.goOffline();
  await capture('news-offline');

  await network.transform('/news', (body) => ({ ...body, isStale: true }));
  await network.goOnline();
  await page.getByText('Stale').waitFor();
  await capture('news-stale', { narrow: true });
});

test('news before it has data', async ({ page, openApp, capture, network }) => {
  const restore = await network.fail('/news');
  const release = await network.hold('/news');
  await openApp('/news', await createUser());
  await capture('news-loading');

  await release();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('news-error');

  await restore();
  await page.getByRole('tab', { name: 'Favourites' }).click();
  await page.getByRole('button', { name: 'Search companies' }).waitFor();
  await capture('news-empty');
});

test('news sections and company news', async ({ page, openApp, capture }) => {
  const stories = page.getByRole('link', STORY);
  await openApp('/', await getTestLogin('subscriber'));
  await stories.last().scrollIntoViewIfNeeded();
  await capture('home-top-news', { narrow: true });

  await page.getByRole('button', { name: /^AAPL/ }).first().click();
  await page.getByRole('tab', { name: 'About' }).waitFor();
  await expect(page.getByTestId('skeleton')).toHaveCount(0);
  await page.getByRole('tab', { name: 'News' }).last().click();
  await expect(stories.last()).toBeInViewport();
  await capture('company-news-section');

  await page.getByRole('button', { name: 'See all' }).last().click();
  await page.getByTestId('company-news-screen').getByRole('link').first().waitFor();
  await capture('company-news');
});
