import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { use, useEffect, useState } from 'react';

import { useMarkAlertReadMutation } from '../../api/alerts';
import { useDeviceRegistration } from '../../api/push';
import { useServices } from '../../services/ServicesContext';

/** Registers the phone for pushes, and opens the company of a tapped notification. */
export function PushListener() {
  const { push } = useServices();
  const navigation = use(NavigationContainerRefContext);
  const [isNavigationReady, setIsNavigationReady] = useState(() => navigation?.isReady());
  const { mutate: markAlertRead } = useMarkAlertReadMutation();
  useDeviceRegistration();

  useEffect(() => navigation?.addListener('ready', () => setIsNavigationReady(true)), [navigation]);

  // After a cold start, onOpen delivers its notification at once, so it waits for the navigator.
  useEffect(() => {
    if (!navigation || !isNavigationReady) return;
    return push.onOpen(({ alertId, ticker }) => {
      markAlertRead(alertId);
      const route = navigation.getCurrentRoute();
      const params: { ticker?: string } = route?.params ?? {};
      if (route?.name === 'Company' && params.ticker === ticker) return;
      navigation.dispatch(StackActions.push('Company', { ticker }));
    });
  }, [isNavigationReady, push, navigation, markAlertRead]);

  return null;
}
