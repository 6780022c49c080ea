import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { getErrorMessage } from '../../api/errorMessages';
import { hasErrorCode, isTransientError } from '../../api/errors';
import { playHaptic } from '../../services/haptics';
import type { OrderTerms } from './orderRules';
import { useIdempotencyKeys } from './useIdempotencyKeys';

const UNKNOWN_OUTCOME_MESSAGE =
  "We couldn't confirm whether this order went through. Try again: it won't be placed twice.";

interface Options {
  /** Identifies the account, so that equal terms on two accounts are two orders. */
  accountKey: string;
  ticker: string;
  submitOrder: (terms: OrderTerms, idempotencyKey: string) => Promise<unknown>;
}

export type OrderReview = ReturnType<typeof useOrderReview>;

/**
 * The review and confirmation step. An order keeps its idempotency key until its outcome is
 * known, even if the user closes the ticket and enters the same order again.
 */
export function useOrderReview({ accountKey, ticker, submitOrder }: Options) {
  const { acquireKey, releaseKey } = useIdempotencyKeys();
  // A ref, because a second tap can arrive before the next render or while the sheet closes.
  const isConfirmed = useRef(false);
  const [terms, setTerms] = useState<OrderTerms>();
  const [isOpen, setIsOpen] = useState(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isOutcomeUnknown, setIsOutcomeUnknown] = useState(false);

  function openReview(reviewedTerms: OrderTerms | undefined) {
    if (!reviewedTerms) return;
    Keyboard.dismiss();
    isConfirmed.current = false;
    setTerms(reviewedTerms);
    setErrorMessage(undefined);
    setIsOpen(true);
  }

  function closeReview() {
    if (!isSubmitting) setIsOpen(false);
  }

  async function confirmOrder() {
    if (!terms || isConfirmed.current) return;
    isConfirmed.current = true;
    const orderKey = JSON.stringify([accountKey, ticker, terms]);
    const { idempotencyKey, isRetry } = acquireKey(orderKey);
    setIsSubmitting(true);
    setErrorMessage(undefined);
    try {
      await submitOrder(terms, idempotencyKey);
      releaseKey(orderKey);
      setIsOpen(false);
    } catch (error) {
      playHaptic('error');
      isConfirmed.current = false;
      // A 4xx for a retry says nothing about the earlier attempt.
      const mayBePlaced = isTransientError(error) || isRetry;
      if (!mayBePlaced) releaseKey(orderKey);
      setIsOutcomeUnknown(mayBePlaced);
      setErrorMessage(isTransientError(error) ? UNKNOWN_OUTCOME_MESSAGE : getErrorMessage(error));
      // The ticket under the sheet has the relink prompt.
      if (hasErrorCode(error, 'broker_connection_expired')) setIsOpen(false);
    } finally {
      setIsSubmitting(false);
    }
  }

  return {
    terms,
    isOpen,
    isSubmitting,
    errorMessage,
    isOutcomeUnknown,
    openReview,
    closeReview,
    confirmOrder,
  };
}
