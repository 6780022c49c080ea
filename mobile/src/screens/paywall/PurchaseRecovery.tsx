import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsSubscriber } from '../../api/account';
import { useRestoreMutation } from '../../api/entitlements';
import { useIsOnline } from '../../api/network';
import { useServices } from '../../services/ServicesContext';

/** Silently submits a purchase that the server missed, such as one approved after a delay. */
export function PurchaseRecovery() {
  const { billing } = useServices();
  const isSubscriber = useIsSubscriber();
  const isOnline = useIsOnline();
  const { mutate: submitPurchases } = useRestoreMutation();

  useEffect(() => {
    if (isSubscriber || !isOnline) return;
    const recoverPurchases = () => submitPurchases(() => billing.getEntitlements());
    recoverPurchases();
    return focusManager.subscribe((isFocused) => {
      if (isFocused) recoverPurchases();
    });
  }, [isSubscriber, isOnline, billing, submitPurchases]);

  return null;
}
