import { useState } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import { useIsOnline } from '../../api/network';
import { type Order, useCancelOrderMutation } from '../../api/orders';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { OfflineCaption } from '../../components/OfflineCaption';

export function CancelOrderButton({ order }: { order: Order }) {
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const mutation = useCancelOrderMutation(order.id);

  function closeSheet() {
    setIsConfirming(false);
    mutation.reset();
  }

  return (
    <>
      <OfflineCaption />
      <Button
        label="Cancel order"
        variant="secondary"
        isDisabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isDestructive
        title="Cancel this order?"
        message={`We'll ask ${order.connection.brokerName} to cancel it. It can still fill before they do, and shares already filled stay filled.`}
        confirmLabel="Request cancellation"
        cancelLabel="Keep order"
        isOpen={isConfirming}
        isLoading={mutation.isPending}
        isDisabled={!isOnline}
        error={mutation.error && getErrorMessage(mutation.error)}
        onConfirm={() => mutation.mutate(undefined, { onSuccess: closeSheet })}
        onClose={closeSheet}
      />
    </>
  );
}
