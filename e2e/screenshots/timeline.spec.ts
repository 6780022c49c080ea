import { expect, test } from '../support/fixtures';
import { createPost, getPostCard, reportPost } from '../support/timeline';
import { createUser, getTestLogin } from '../support/users';

const EMPTY_PAGE = { items: [], nextCursor: null };
const DRAFT = 'Services keep growing faster than hardware. How much of that is in the price?';

test('timeline', async ({ page, openApp, capture, network }) => {
  await openApp('/timeline', await getTestLogin('subscriber'));
  await page.getByTestId('post').first().waitFor();
  await capture('timeline', { narrow: true });

  await network.goOffline();
  await capture('timeline-offline');
  await network.goOnline();

  const author = await createUser({ displayName: 'Maximiliana Featherstonehaugh' });
  const post = await createPost(author, 'Sold nothing and bought nothing. A good week.');
  await page.getByRole('button', { name: /new post/ }).waitFor();
  await capture('timeline-new-posts');
  await author.request('DELETE', `/posts/${post.id}`);

  await page.getByRole('link', { name: /^Not cheap/ }).click();
  await page.getByRole('heading', { name: 'In this post' }).waitFor();
  await capture('post', { narrow: true });

  await page.getByRole('button', { name: /^Options/ }).click();
  await capture('post-options');
  await page.getByRole('button', { name: 'Report post' }).click();
  await page.getByRole('radio', { name: /^Misleading/ }).click();
  await capture('post-report', { narrow: true });
});

test('compose', async ({ page, openApp, capture, network }) => {
  const input = page.getByRole('textbox', { name: 'Your post' });
  await openApp('/compose', await getTestLogin('subscriber'));
  await capture('compose-empty', { narrow: true });

  await input.fill(DRAFT);
  await page.getByRole('button', { name: 'Tag a company' }).click();
  const company = page.getByRole('dialog').getByRole('button', { name: /^AAPL/ });
  await company.waitFor();
  await capture('compose-ticker-picker');
  await company.click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await capture('compose');

  await input.fill(`${DRAFT} `.repeat(7));
  await capture('compose-too-long', { narrow: true });

  await input.fill(DRAFT);
  await network.fail('/posts');
  await page.getByRole('button', { name: 'Post', exact: true }).click();
  await page.getByText('Not posted').waitFor();
  await capture('compose-error');

  await network.goOffline();
  await capture('compose-offline');
});

test('hidden post and blocking', async ({ page, openApp, capture }) => {
  const user = await createUser({ displayName: 'Maximiliana Featherstonehaugh' });
  const post = await createPost(user, 'Follow me for ten stocks that only go up.');
  await reportPost(post.id, 3);
  await openApp('/timeline', user);
  await page.getByText('Only you can see this post.').waitFor();
  await capture('timeline-hidden-post', { narrow: true });

  await getPostCard(page, post.text)
    .getByRole('button', { name: /^Options/ })
    .click();
  await page.getByRole('button', { name: 'Delete post' }).click();
  await capture('post-delete');
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(getPostCard(page, post.text)).toBeHidden();
  // The browser returns focus to the deleted post's recycled row, and scrolls the list to it.
  await openApp('/timeline');
  await getPostCard(page, 'Three months of practice')
    .getByRole('button', { name: /^Options/ })
    .click();
  await page.getByRole('button', { name: 'Block firstyear' }).click();
  await capture('post-block');
  await page.getByRole('button', { name: 'Block', exact: true }).click();
  await page.getByText('firstyear is blocked.').waitFor();

  await openApp('/settings/blocked');
  await page.getByRole('button', { name: 'Unblock firstyear' }).waitFor();
  await capture('blocked-authors', { narrow: true });
  await page.getByRole('button', { name: 'Unblock firstyear' }).click();
  await page.getByText("You haven't blocked anyone").waitFor();
  await capture('blocked-authors-empty');

  await openApp(`/post/${post.id}`);
  await page.getByText("This post isn't available").waitFor();
  await capture('post-unavailable');
});

for (const [name, apiPath, emptyTitle] of [
  ['timeline', '/posts', 'No posts yet'],
  ['moderation', '/moderation/reports', 'Nothing to review'],
] as const) {
  test(`${name} before it has data`, async ({ page, openApp, capture, network }) => {
    await network.fail(apiPath);
    const release = await network.hold(apiPath);
    await openApp(`/${name}`, await getTestLogin('moderator'));
    await capture(`${name}-loading`);

    await release();
    await page.getByRole('button', { name: 'Retry' }).waitFor();
    await capture(`${name}-error`);

    await network.replace(apiPath, EMPTY_PAGE);
    await page.getByRole('button', { name: 'Retry' }).click();
    await page.getByText(emptyTitle).waitFor();
    await capture(`${name}-empty`);
  });
}

test('moderation', async ({ page, openApp, capture, network }) => {
  await openApp('/moderation', await getTestLogin('moderator'));
  await page.getByTestId('reported-post').first().waitFor();
  await capture('moderation', { narrow: true });

  await network.goOffline();
  await capture('moderation-offline');
});
