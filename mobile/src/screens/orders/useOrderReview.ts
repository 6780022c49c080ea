import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { getErrorMessage } from '../../api/errorMessages';
import { hasErrorCode, isTransientError } from '../../api/errors';
import { playHaptic } from '../../services/haptics';
import type { OrderTerms } from './orderRules';

const UNKNOWN_OUTCOME_MESSAGE =
  "We couldn't confirm whether this order went through. Try again: it won't be placed twice.";

interface Options {
  /** Identifies the account, so that equal terms on two accounts are two orders. */
  accountKey: string;
  submitOrder: (terms: OrderTerms, idempotencyKey: string) => Promise<unknown>;
}

export type OrderReview = ReturnType<typeof useOrderReview>;

/**
 * The review and confirmation step. An order keeps its idempotency key until the server gives a
 * definite response, even if the user closes the review and opens it again.
 */
export function useOrderReview({ accountKey, submitOrder }: Options) {
  const idempotencyKeys = useRef(new Map<string, string>());
  const [terms, setTerms] = useState<OrderTerms>();
  const [isOpen, setIsOpen] = useState(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  function openReview(reviewedTerms: OrderTerms | undefined) {
    if (!reviewedTerms) return;
    Keyboard.dismiss();
    setTerms(reviewedTerms);
    setErrorMessage(undefined);
    setIsOpen(true);
  }

  function closeReview() {
    if (!isSubmitting) setIsOpen(false);
  }

  async function confirmOrder() {
    if (!terms) return;
    const orderKey = JSON.stringify([accountKey, terms]);
    const idempotencyKey = idempotencyKeys.current.get(orderKey) ?? randomUUID();
    idempotencyKeys.current.set(orderKey, idempotencyKey);
    setIsSubmitting(true);
    setErrorMessage(undefined);
    try {
      await submitOrder(terms, idempotencyKey);
      setIsOpen(false);
    } catch (error) {
      playHaptic('error');
      const isOutcomeUnknown = isTransientError(error);
      if (!isOutcomeUnknown) idempotencyKeys.current.delete(orderKey);
      setErrorMessage(isOutcomeUnknown ? UNKNOWN_OUTCOME_MESSAGE : getErrorMessage(error));
      // The ticket under the sheet has the relink prompt.
      if (hasErrorCode(error, 'broker_connection_expired')) setIsOpen(false);
    } finally {
      setIsSubmitting(false);
    }
  }

  return { terms, isOpen, isSubmitting, errorMessage, openReview, closeReview, confirmOrder };
}
