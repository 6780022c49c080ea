import { onlineManager } from '@tanstack/react-query';
import Storage from 'expo-sqlite/kv-store';

import { createApiClient } from './client';
import { isTransientError } from './errors';

const KEY_PREFIX = 'pending-revocation:';

/** Records a signed-out token that the server could not revoke, and which therefore still gets pushes. */
export function queueRevocation(token: string): Promise<void> {
  return Storage.setItemAsync(KEY_PREFIX + token, '');
}

async function sendQueuedRevocations(apiUrl: string): Promise<void> {
  const keys = (await Storage.getAllKeysAsync()).filter((key) => key.startsWith(KEY_PREFIX));
  for (const key of keys) {
    const api = createApiClient({ apiUrl, token: key.slice(KEY_PREFIX.length) });
    const error = await api.post('/auth/logout').catch((requestError: unknown) => requestError);
    if (!isTransientError(error)) await Storage.removeItemAsync(key);
  }
}

/** Sends the queued revocations now and after each reconnect. Returns the function that stops it. */
export function startRevocationRetries(apiUrl: string): () => void {
  void sendQueuedRevocations(apiUrl);
  return onlineManager.subscribe((isOnline) => {
    if (isOnline) void sendQueuedRevocations(apiUrl);
  });
}
