import Landmark from 'lucide-react-native/icons/landmark';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Star from 'lucide-react-native/icons/star';
import UserRound from 'lucide-react-native/icons/user-round';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';

import { useDeleteAccountMutation, useIsSubscriber } from '../../api/account';
import { getErrorMessage } from '../../api/errorMessages';
import { useIsOnline } from '../../api/network';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Header, PageTitle } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { OfflineCaption } from '../../components/OfflineCaption';
import { ScrollScreen } from '../../components/Screen';

const CONSEQUENCES = [
  { icon: UserRound, title: 'Your profile', subtitle: "You're signed out on every phone" },
  { icon: Star, title: 'Favourites and alerts', subtitle: 'Notifications stop' },
  { icon: MessagesSquare, title: 'Posts and likes', subtitle: 'They leave the timeline' },
  { icon: Wallet, title: 'Practice portfolio', subtitle: 'Positions and history' },
  {
    icon: Landmark,
    title: 'Broker links',
    subtitle: 'Your money, shares and open orders stay with your broker',
  },
];

export function DeleteAccountScreen() {
  const isOnline = useIsOnline();
  const isSubscriber = useIsSubscriber();
  const deleteAccount = useDeleteAccountMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <ScrollScreen
      header={<Header />}
      footerVariant="bar"
      footer={
        <>
          <OfflineCaption />
          <Button
            label="Delete my account"
            variant="danger"
            isDisabled={!isOnline}
            onPress={() => setIsConfirming(true)}
          />
        </>
      }
    >
      <PageTitle title="Delete account" subtitle="This removes your data for good." />
      {isSubscriber && (
        <Notice
          tone="warning"
          title="Your subscription keeps renewing"
          message="Cancel it in your App Store or Google Play account, or restore it later to a new account."
        />
      )}
      <ListCard>
        {CONSEQUENCES.map((consequence) => (
          <ListRow key={consequence.title} {...consequence} />
        ))}
      </ListCard>
      <ConfirmSheet
        title="Delete your account?"
        message={
          isSubscriber
            ? "This can't be undone, and it doesn't cancel your subscription."
            : "This can't be undone."
        }
        confirmLabel="Delete for good"
        isDestructive
        isOpen={isConfirming}
        isLoading={deleteAccount.isPending}
        error={deleteAccount.error && getErrorMessage(deleteAccount.error)}
        onConfirm={() => deleteAccount.mutate()}
        onClose={() => setIsConfirming(false)}
      />
    </ScrollScreen>
  );
}
