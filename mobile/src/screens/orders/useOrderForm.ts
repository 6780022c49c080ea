import { getLocales } from 'expo-localization';
import { useState } from 'react';

import { playHaptic } from '../../services/haptics';
import { formatDecimalInput } from './decimalInput';
import {
  computePresetQty,
  evaluateDraft,
  type FieldError,
  type Funds,
  type OrderDraft,
  type OrderSide,
  type OrderTerms,
} from './orderRules';

interface Options {
  initialSide: OrderSide;
  lastPrice: number;
  funds: Funds | undefined;
}

export type OrderForm = ReturnType<typeof useOrderForm>;

export function useOrderForm({ initialSide, lastPrice, funds }: Options) {
  const [separators] = useState(() => getLocales()[0]);
  const [hasAttemptedReview, setHasAttemptedReview] = useState(false);
  const [draft, setDraft] = useState<OrderDraft>({
    side: initialSide,
    type: 'market',
    qtyText: '',
    limitPriceText: '',
  });
  const { terms, amount, price, qtyError, limitPriceError } = evaluateDraft(draft, {
    lastPrice,
    funds,
    separators,
  });

  function updateDraft(changes: Partial<OrderDraft>) {
    setDraft((current) => ({ ...current, ...changes }));
  }

  function getVisibleMessage(error: FieldError | undefined) {
    return hasAttemptedReview || !error?.isIncomplete ? error?.message : undefined;
  }

  function applyPreset(fraction: number) {
    if (!price || !funds) return;
    const qty = computePresetQty(draft.side, fraction, price, funds);
    playHaptic('selection');
    updateDraft({ qtyText: formatDecimalInput(qty, separators) });
  }

  /** Returns the terms of a valid draft. Otherwise it reveals every error. */
  function validateDraft(): OrderTerms | undefined {
    setHasAttemptedReview(true);
    if (!terms) playHaptic('error');
    return terms;
  }

  return {
    draft,
    amount,
    funds,
    qtyError: getVisibleMessage(qtyError),
    limitPriceError: getVisibleMessage(limitPriceError),
    canApplyPreset: Boolean(price && funds),
    updateDraft,
    applyPreset,
    validateDraft,
  };
}
