import { expect, test } from '../support/fixtures';
import { createPost, getPostCard, reportPost } from '../support/timeline';
import { createUser, getTestLogin } from '../support/users';

test('acceptance 10: a like counts once and a second tap unlikes', async ({ page, openApp }) => {
  const post = await createPost();
  const user = await createUser();
  const getSavedCount = async () => (await user.request('GET', `/posts/${post.id}`)).likeCount;
  await openApp('/timeline', user);
  const card = getPostCard(page, post.text);

  await card.getByRole('button', { name: 'Like, 0 likes' }).click();
  await expect.poll(getSavedCount).toBe(1);
  await card.getByRole('button', { name: 'Unlike, 1 like' }).click();

  await expect.poll(getSavedCount).toBe(0);
  await expect(card.getByRole('button', { name: 'Like, 0 likes' })).toBeVisible();
});

test('a post of 500 emoji with a ticker is sent and deleted', async ({ page, openApp }) => {
  const text = '🚀'.repeat(500);
  await openApp('/timeline', await createUser());

  await page.getByRole('button', { name: 'Write a post' }).click();
  await page.getByRole('textbox', { name: 'Your post' }).fill(text);
  await expect(page.getByText('500/500')).toBeVisible();
  await page.getByRole('button', { name: 'Tag a company' }).click();
  await page.getByRole('searchbox').fill('AAPL');
  await page.getByRole('dialog').getByRole('button', { name: /^AAPL/ }).click();
  await page.getByRole('button', { name: 'Post', exact: true }).click();
  const card = getPostCard(page, text);
  await expect(card.getByRole('button', { name: /^AAPL.*Score \d+/ })).toBeVisible();

  await card.getByRole('button', { name: /^Options/ }).click();
  await page.getByRole('button', { name: 'Delete post' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(card).toBeHidden();
});

test('the timeline pages and keeps its position as a post arrives', async ({ page, openApp }) => {
  await openApp('/timeline', await createUser());
  const oldestCard = getPostCard(page, 'A high score is where my research starts');
  await page.getByTestId('post').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(oldestCard).toBeInViewport({ ratio: 1, timeout: 300 });
  }).toPass({ intervals: [0] });

  const post = await createPost();
  const pill = page.getByRole('button', { name: '1 new post' });
  await pill.waitFor();
  await expect(oldestCard).toBeInViewport({ ratio: 1 });
  await pill.click();

  await expect(getPostCard(page, post.text)).toBeInViewport();
});

test('a third report hides a post, and Dismiss restores it', async ({ page, openApp }) => {
  const post = await createPost();
  await reportPost(post.id, 2);
  const reporter = await createUser();
  await openApp(`/post/${post.id}`, reporter);

  await page.getByRole('button', { name: /^Options/ }).click();
  await page.getByRole('button', { name: 'Report post' }).click();
  await page.getByRole('radio', { name: /^Misleading/ }).click();
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText("This post isn't available")).toBeVisible();

  await openApp('/moderation', await getTestLogin('moderator'));
  const card = page.getByTestId('reported-post').filter({ hasText: post.text });
  await expect(card).toContainText('Auto-hidden');
  await card.getByRole('button', { name: 'Dismiss' }).click();
  await expect(card).toBeHidden();

  await reporter.request('POST', `/posts/${post.id}/reports`, { reason: 'spam' });
  expect((await reporter.request('GET', `/posts/${post.id}`)).status).toBe('visible');
});
