import type { ComponentProps } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import { ApiError, hasErrorCode } from '../../api/errors';
import type { Notice } from '../../components/Notice';

export type PurchaseNotice = Pick<ComponentProps<typeof Notice>, 'tone' | 'title' | 'message'>;

export const PURCHASE_NOTICES = {
  pending: {
    tone: 'warning',
    title: 'Waiting for approval',
    message: 'Plus will start once the store confirms your payment.',
  },
  cancelled: { title: 'Purchase cancelled', message: "You haven't been charged." },
  refused: {
    tone: 'negative',
    title: 'The store declined the purchase',
    message: 'Check the payment method in your store account, then try again.',
  },
  unavailable: {
    tone: 'negative',
    title: 'The store is unavailable',
    message: 'Please try again later.',
  },
  unconfirmed: {
    tone: 'negative',
    title: "We couldn't confirm your purchase yet",
    message: "Tap Restore in a moment. You won't be charged twice.",
  },
  nothingToRestore: {
    title: 'Nothing to restore',
    message: 'This store account has no active Plus subscription.',
  },
} satisfies Record<string, PurchaseNotice>;

export function describeRestoreError(error: unknown): PurchaseNotice {
  if (!(error instanceof ApiError)) return PURCHASE_NOTICES.unavailable;
  if (error.code === 'purchase_pending') return PURCHASE_NOTICES.pending;
  return { tone: 'negative', message: getErrorMessage(error) };
}

/** An ApiError here comes after the store has taken the payment. */
export function describePurchaseError(error: unknown): PurchaseNotice {
  const isRefusedByServer = hasErrorCode(
    error,
    'purchase_invalid',
    'purchase_inactive',
    'purchase_pending',
    'purchase_owned_by_another_account',
  );
  return !isRefusedByServer && error instanceof ApiError
    ? PURCHASE_NOTICES.unconfirmed
    : describeRestoreError(error);
}
