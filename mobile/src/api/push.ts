import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '../services/ServicesContext';
import { useIsOnline } from './network';
import { useApi } from './SessionProvider';

const PERMISSION_KEY = ['alerts', 'permission'];
const REGISTRATION_RETRY_COUNT = 3;

/** The notification permission. It is read again whenever the app returns to the foreground. */
export function usePushPermission() {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const { data: status } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => push.getPermissionStatus(),
    networkMode: 'always',
    meta: { skipsPersistence: true },
  });
  const { mutate } = useMutation({
    // The status is read again: a tap can come before the query has loaded.
    mutationFn: async ({ mayOpenSettings }: { mayOpenSettings: boolean }) => {
      if ((await push.getPermissionStatus()) === 'undetermined') await push.register();
      else if (mayOpenSettings) await push.openSystemSettings();
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey: PERMISSION_KEY }),
    meta: { handlesError: true },
  });
  return {
    /** Undefined until it has been read. */
    status,
    /** Shows the system's prompt while it can be shown, and opens the system settings after that. */
    changePermission: () => mutate({ mayOpenSettings: true }),
    /** Shows the system's prompt unless the user has already answered it. */
    requestPermission: () => mutate({ mayOpenSettings: false }),
  };
}

/** Gives this phone's token to the signed-in user, once permission is granted. It never prompts. */
export function useDeviceRegistration(): void {
  const api = useApi();
  const { push } = useServices();
  const isOnline = useIsOnline();
  const isGranted = usePushPermission().status === 'granted';
  const { mutate: registerDevice } = useMutation({
    mutationFn: async () => {
      const registration = await push.register();
      if (registration) await api.put('/devices', { body: registration });
    },
    retry: REGISTRATION_RETRY_COUNT,
    meta: { handlesError: true },
  });
  useEffect(() => {
    if (isGranted && isOnline) registerDevice();
  }, [isGranted, isOnline, registerDevice]);
}
