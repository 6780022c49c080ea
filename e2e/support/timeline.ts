import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { createUser, type User } from './users';

/** Posts as `author`, or as a new user. */
export async function createPost(
  author?: User,
  text = `Thought ${randomUUID().slice(0, 8)}`,
): Promise<{ id: string; text: string }> {
  return (author ?? (await createUser({ displayName: 'Grace' }))).request('POST', '/posts', {
    text,
  });
}

export async function reportPost(postId: string, reporterCount: number): Promise<void> {
  for (let index = 0; index < reporterCount; index += 1) {
    await (await createUser()).request('POST', `/posts/${postId}/reports`, { reason: 'spam' });
  }
}

export function getPostCard(page: Page, text: string) {
  return page.getByTestId('post').filter({ hasText: text, visible: true });
}
