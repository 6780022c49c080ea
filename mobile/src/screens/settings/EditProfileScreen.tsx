import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useAccountQuery } from '../../api/account';
import { useIsOnline } from '../../api/network';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Header } from '../../components/Header';
import { OfflineCaption } from '../../components/OfflineCaption';
import { ScrollScreen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { ProfileFields } from '../auth/ProfileFields';
import { useProfileForm } from '../auth/useProfileForm';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>) {
  const isOnline = useIsOnline();
  const form = useProfileForm({ account: useAccountQuery().data });
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(form.isDirty && !form.isSaved, ({ data }) => setBlockedAction(data.action));

  // An effect, so that the removal guard is lifted before the screen closes.
  useEffect(() => {
    if (form.isSaved) navigation.goBack();
  }, [form.isSaved, navigation]);

  return (
    <ScrollScreen
      header={<Header title="Profile" />}
      footer={
        <>
          <OfflineCaption />
          <Button
            label="Save"
            isLoading={form.isSaving}
            isDisabled={!isOnline || !form.isDirty}
            onPress={form.submitProfile}
          />
        </>
      }
    >
      <ProfileFields form={form} />
      <ConfirmSheet
        title="Discard your changes?"
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        isOpen={blockedAction !== null}
        onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    </ScrollScreen>
  );
}
