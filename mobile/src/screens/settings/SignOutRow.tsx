import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';

import { useSignOutMutation } from '../../api/account';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';

export function SignOutRow() {
  const signOut = useSignOutMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        icon={LogOut}
        title="Sign out"
        titleColor="textPrimary"
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        title="Sign out?"
        message="Your favourites, alerts and portfolio stay in your account."
        confirmLabel="Sign out of this phone"
        isOpen={isConfirming}
        isLoading={signOut.isPending}
        onConfirm={() => signOut.mutate()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
