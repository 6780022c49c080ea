import { useEffect, useEffectEvent, useRef } from 'react';

import { type Connection, useCompleteAuthorizationMutation } from '../../api/connections';
import { getErrorMessage } from '../../api/errorMessages';
import { useShowToast } from '../../components/Toast';
import type { ScreenProps } from '../../navigation/routes';
import { playHaptic } from '../../services/haptics';
import { useSelectedConnection } from './useSelectedConnection';

const LINKING_ROUTES = ['LinkBroker', 'BrokerAuthorization'];

function describeOAuthError(error: string): string {
  return error === 'access_denied'
    ? "You didn't allow access, so nothing was linked."
    : "Your broker couldn't complete the link. Please try again.";
}

/** Posts the code of the broker's redirect once, then returns to the screen that began the link. */
export function useBrokerCallback({ route, navigation }: ScreenProps<'LinkBroker'>) {
  const { code, state, error: oauthError } = route.params ?? {};
  const showToast = useShowToast();
  const [, selectConnection] = useSelectedConnection([]);
  const { mutate, isPending, error } = useCompleteAuthorizationMutation();
  const postedState = useRef<string>(null);

  function finishLinking(connection: Connection) {
    selectConnection(connection.id);
    playHaptic('success');
    showToast({ message: `${connection.brokerName} is linked.` });
    const { routes } = navigation.getState();
    navigation.pop(routes.filter(({ name }) => LINKING_ROUTES.includes(name)).length || 1);
  }

  const postCallback = useEffectEvent((callback: { code: string; state: string }) =>
    mutate(callback, { onSuccess: finishLinking }),
  );

  useEffect(() => {
    if (!code || !state || state === postedState.current) return;
    postedState.current = state;
    postCallback({ code, state });
  }, [code, state]);

  return {
    isCompleting: isPending,
    errorMessage: oauthError ? describeOAuthError(oauthError) : error && getErrorMessage(error),
  };
}
