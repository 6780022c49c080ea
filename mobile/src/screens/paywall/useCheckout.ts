import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { usePurchaseMutation, useRestoreMutation } from '../../api/entitlements';
import { useShowToast } from '../../components/Toast';
import { playHaptic } from '../../services/haptics';
import { useServices } from '../../services/ServicesContext';
import {
  describePurchaseError,
  describeRestoreError,
  PURCHASE_NOTICES,
  type PurchaseNotice,
} from './purchaseNotices';

/** Buys or restores. Success returns to the previous screen, and anything else sets `notice`. */
export function useCheckout() {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { billing } = useServices();
  const purchaseMutation = usePurchaseMutation();
  const restoreMutation = useRestoreMutation();
  const [notice, setNotice] = useState<PurchaseNotice | null>(null);

  function returnToContent(message: string) {
    playHaptic('success');
    navigation.goBack();
    showToast({ message });
  }

  function buyPlan(productId: string) {
    setNotice(null);
    purchaseMutation.mutate(productId, {
      onSuccess: (outcome) =>
        outcome === 'purchased'
          ? returnToContent('Welcome to Fourscore Plus')
          : setNotice(PURCHASE_NOTICES[outcome]),
      onError: (error) => setNotice(describePurchaseError(error)),
    });
  }

  function restorePurchases() {
    setNotice(null);
    restoreMutation.mutate(() => billing.restore(), {
      onSuccess: (isRestored) =>
        isRestored
          ? returnToContent('Your subscription is restored')
          : setNotice(PURCHASE_NOTICES.nothingToRestore),
      onError: (error) => setNotice(describeRestoreError(error)),
    });
  }

  return {
    notice,
    buyPlan,
    restorePurchases,
    isBuying: purchaseMutation.isPending,
    isRestoring: restoreMutation.isPending,
  };
}
