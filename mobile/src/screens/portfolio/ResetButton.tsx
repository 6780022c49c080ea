import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import { useIsOnline } from '../../api/network';
import { usePracticeResetMutation } from '../../api/practice';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { OfflineCaption } from '../../components/OfflineCaption';
import { Column } from '../../components/Stack';
import { formatMoney } from '../../format/number';
import { playHaptic } from '../../services/haptics';

export function ResetButton({ startingCash }: { startingCash: string }) {
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const reset = usePracticeResetMutation();

  function confirmReset() {
    reset.mutate(undefined, {
      onSuccess: () => {
        playHaptic('success');
        setIsConfirming(false);
      },
    });
  }

  function cancelReset() {
    setIsConfirming(false);
    reset.reset();
  }

  return (
    <Column>
      <OfflineCaption />
      <Button
        label="Reset practice account"
        variant="ghost"
        size="compact"
        icon={RotateCcw}
        isDisabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        title="Reset practice account?"
        message={`Your positions and history are cleared, and your cash goes back to ${formatMoney(startingCash, { digits: 0 })}. This can't be undone.`}
        confirmLabel="Reset"
        isDestructive
        isOpen={isConfirming}
        isLoading={reset.isPending}
        error={reset.error && getErrorMessage(reset.error)}
        onConfirm={confirmReset}
        onClose={cancelReset}
      />
    </Column>
  );
}
