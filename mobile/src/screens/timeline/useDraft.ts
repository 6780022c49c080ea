import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useAccountState } from '../../api/accountState';

export const MAX_POST_LENGTH = 500;

interface Draft {
  text: string;
  ticker: string | null;
  /** Changes with the content, so that resending the same draft cannot post it twice. */
  idempotencyKey: string;
}

/** Counts Unicode code points after trimming, as the server does. */
export function countCharacters(text: string): number {
  return [...text.trim()].length;
}

/** The unsent post, which survives a failed send, closing the screen and a restart. */
export function useDraft(initialTicker: string | undefined) {
  const [storedDraft, setStoredDraft] = useAccountState<Draft | null>('post-draft', null);
  // The stored copy updates a tick later, which would move the cursor of a controlled input.
  const [draft, setDraft] = useState<Draft>(() => {
    const ticker = initialTicker ?? storedDraft?.ticker ?? null;
    return storedDraft?.ticker === ticker
      ? storedDraft
      : { text: storedDraft?.text ?? '', ticker, idempotencyKey: randomUUID() };
  });

  function updateDraft(changes: Partial<Pick<Draft, 'text' | 'ticker'>>) {
    const nextDraft = { ...draft, ...changes, idempotencyKey: randomUUID() };
    setDraft(nextDraft);
    setStoredDraft(nextDraft.text === '' ? null : nextDraft);
  }

  return { draft, updateDraft, deleteStoredDraft: () => setStoredDraft(null) };
}
