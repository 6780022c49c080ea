import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { Share } from 'react-native';

import type { Post } from '../../api/posts';
import { Button } from '../../components/Button';
import type { ScreenProps } from '../../navigation/routes';
import { buildCompany, buildPage } from '../../testing/builders';
import { emitChange, renderScreen, setOnline } from '../../testing/render';
import { failWith, NETWORK_FAILURE, PENDING, type Responses } from '../../testing/server';
import { ModerationScreen } from '../moderation/ModerationScreen';
import { BlockedAuthorsScreen } from './BlockedAuthorsScreen';
import { ComposeScreen } from './ComposeScreen';
import { PostScreen } from './PostScreen';
import { TimelineScreen } from './TimelineScreen';

const POST: Post = {
  id: 'p1',
  authorId: 'a1',
  authorName: 'Grace',
  text: 'Margins are up.',
  ticker: 'AAPL',
  company: buildCompany(),
  likeCount: 4,
  status: 'visible',
  createdAt: '2026-12-08T22:48:00Z',
  isOwn: false,
  isLiked: false,
  isReported: false,
  isPendingReview: false,
};

const getButton = (name: string | RegExp) => screen.getByRole('button', { name });
const findButton = (name: string | RegExp) => screen.findByRole('button', { name });

async function renderTimeline(responses: Responses = {}, overrides: Partial<Post> = {}) {
  const result = await renderScreen(TimelineScreen, {
    responses: { 'GET /posts': buildPage([{ ...POST, ...overrides }]), ...responses },
  });
  await screen.findByText(POST.text);
  return result;
}

describe('Timeline', () => {
  it('shows a like before the server responds', async () => {
    const { user } = await renderTimeline({ 'PUT /posts/p1/like': PENDING });

    await user.press(getButton('Like, 4 likes'));

    expect(await findButton('Unlike, 5 likes')).toBeOnTheScreen();
  });

  it('rolls a like back when it fails', async () => {
    const { user } = await renderTimeline({ 'PUT /posts/p1/like': NETWORK_FAILURE });

    await user.press(getButton('Like, 4 likes'));

    await screen.findByTestId('toast');
    expect(await findButton('Like, 4 likes')).toBeOnTheScreen();
  });

  it('sends rapid taps in order and ends on the last', async () => {
    let respond = (_body: object) => {};
    const { user, server } = await renderTimeline({
      'PUT /posts/p1/like': new Promise((resolve) => (respond = resolve)),
      'DELETE /posts/p1/like': { isLiked: false, likeCount: 7 },
    });
    await user.press(getButton('Like, 4 likes'));
    await user.press(await findButton('Unlike, 5 likes'));
    await findButton('Like, 4 likes');
    expect(server.getRequests('DELETE /posts/p1/like')).toHaveLength(0);

    respond({ isLiked: true, likeCount: 8 });

    expect(await findButton('Like, 7 likes')).toBeOnTheScreen();
  });

  it('disables posting and liking offline', async () => {
    await renderTimeline();

    await setOnline(false);

    expect(screen.getByText("You're offline.")).toBeOnTheScreen();
    expect(getButton('Write a post')).toBeDisabled();
    expect(getButton(/^Like/)).toBeDisabled();
  });

  it("opens the tag's company", async () => {
    const { user, getCurrentRoute } = await renderTimeline();

    await user.press(getButton(/^AAPL.*Score 86/));

    expect(getCurrentRoute()).toEqual({ name: 'Company', params: { ticker: 'AAPL' } });
  });

  it('shares a deep link to the post', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    const { user } = await renderTimeline();

    await user.press(getButton('Share'));

    expect(JSON.stringify(share.mock.lastCall)).toContain('fourscore://post/p1');
  });

  it('tells the author that a post is hidden', async () => {
    await renderTimeline({}, { isOwn: true, status: 'hidden', isPendingReview: true });

    expect(screen.getByText('Hidden while we review reports')).toBeOnTheScreen();
    expect(getButton(/^Like/)).toBeDisabled();
  });

  it('reports a post with a reason', async () => {
    const { user, server } = await renderTimeline({ 'POST /posts/p1/reports': '' });

    await user.press(getButton(/^Options/));
    await user.press(getButton(/^Report post/));
    await user.press(screen.getByRole('radio', { name: /^Harassment/ }));
    await user.press(getButton('Send report'));

    await screen.findByText('Thanks. A moderator will review it.');
    expect(server.getRequests('POST /posts/p1/reports')[0]?.body).toEqual({ reason: 'harassment' });
  });

  it("removes a blocked author's posts", async () => {
    const { user } = await renderTimeline({ 'PUT /blocks/a1': '' });

    await user.press(getButton(/^Options/));
    await user.press(getButton(/^Block Grace/));
    await user.press(getButton('Block'));

    expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
  });

  it('deletes an own post only after confirmation', async () => {
    const { user, server } = await renderTimeline({ 'DELETE /posts/p1': '' }, { isOwn: true });
    await user.press(getButton(/^Options/));
    await user.press(getButton('Delete post'));
    expect(server.getRequests('DELETE /posts/p1')).toHaveLength(0);

    await user.press(getButton('Delete'));

    expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
  });
});

describe('Compose', () => {
  const enterText = (text: string) =>
    fireEvent.changeText(screen.getByLabelText('Your post'), text);

  it('counts an emoji as one character', async () => {
    await renderScreen(ComposeScreen);

    enterText('😀'.repeat(500));
    expect(screen.getByText('500/500')).toBeOnTheScreen();
    expect(getButton('Post')).toBeEnabled();

    enterText('😀'.repeat(501));
    expect(getButton('Post')).toBeDisabled();
  });

  it('resends a failed draft with the same idempotency key', async () => {
    const { user, server, getCurrentRoute } = await renderScreen(ComposeScreen, {
      params: { ticker: 'AAPL' },
      responses: { 'POST /posts': NETWORK_FAILURE },
    });
    enterText('Hello');
    await user.press(getButton('Post'));
    await screen.findByText('Not posted. Your draft is saved.');
    server.setResponses({ 'POST /posts': POST });

    await user.press(getButton('Post'));

    await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
    const [first, second] = server.getRequests('POST /posts');
    expect(second?.body).toEqual({ text: 'Hello', ticker: 'AAPL' });
    expect(first?.headers['idempotency-key']).toEqual(expect.any(String));
    expect(second?.headers['idempotency-key']).toBe(first?.headers['idempotency-key']);
  });

  it('restores the draft when reopened', async () => {
    function ReopenedCompose(props: ScreenProps<'Compose'>) {
      const [openCount, setOpenCount] = useState(0);
      return (
        <>
          <ComposeScreen key={openCount} {...props} />
          <Button label="Reopen" onPress={() => setOpenCount(openCount + 1)} />
        </>
      );
    }
    const { user } = await renderScreen(ReopenedCompose);
    enterText('Hello');

    await user.press(getButton('Reopen'));

    expect(screen.getByLabelText('Your post')).toHaveDisplayValue('Hello');
  });
});

it('replaces an open post when it becomes hidden', async () => {
  const { server } = await renderScreen(PostScreen, {
    params: { postId: 'p1' },
    responses: { 'GET /posts/p1': POST },
  });
  await screen.findByText(POST.text);
  server.setResponses({ 'GET /posts/p1': failWith(404, 'post_not_found') });

  await emitChange('posts');

  expect(await screen.findByText("This post isn't available")).toBeOnTheScreen();
});

it('unblocks an author', async () => {
  const { user, server } = await renderScreen(BlockedAuthorsScreen, {
    responses: { 'GET /blocks': buildPage([POST]), 'DELETE /blocks/a1': '' },
  });
  const unblockButton = await findButton('Unblock Grace');
  server.setResponses({ 'GET /blocks': buildPage([]) });

  await user.press(unblockButton);

  expect(await screen.findByText("You haven't blocked anyone")).toBeOnTheScreen();
});

it.each(['Hide', 'Dismiss'])("sends a moderator's %s decision", async (label) => {
  const route = 'PUT /moderation/reports/p1';
  const queue = buildPage([{ post: POST, reasons: [{ reason: 'spam', count: 2 }] }]);
  const { user, server } = await renderScreen(ModerationScreen, {
    responses: { 'GET /moderation/reports': queue, [route]: '' },
  });
  await screen.findByText('2 reports');
  server.setResponses({ 'GET /moderation/reports': buildPage([]) });

  await user.press(getButton(label));

  await screen.findByText('Nothing to review');
  expect(server.getRequests(route)[0]?.body).toEqual({ decision: label.toLowerCase() });
});

it.each([
  ['Post', PostScreen, { 'GET /posts/p1': POST }, POST.text],
  ['Blocked people', BlockedAuthorsScreen, { 'GET /blocks': buildPage([POST]) }, 'Grace'],
  [
    'Moderation',
    ModerationScreen,
    { 'GET /moderation/reports': buildPage([]) },
    'Nothing to review',
  ],
])('dates the cached content of %s offline', async (_, component, responses, loadedText) => {
  await renderScreen(component, { params: { postId: 'p1' }, responses });
  await screen.findByText(loadedText);
  const onlineCount = screen.queryAllByText(/^As of /).length;

  await setOnline(false);

  expect(screen.getAllByText(/^As of /)).toHaveLength(onlineCount + 1);
});
