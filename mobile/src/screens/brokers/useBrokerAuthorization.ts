import { useNavigation } from '@react-navigation/native';

import { useStartAuthorizationMutation } from '../../api/connections';

/** Opens a broker's consent page, which returns to LinkBroker with the result. */
export function useBrokerAuthorization() {
  const navigation = useNavigation();
  const { mutate, isPending, variables } = useStartAuthorizationMutation();

  function startAuthorization(brokerId: string, brokerName: string) {
    mutate(brokerId, {
      onSuccess: ({ authorizationUrl }) =>
        navigation.navigate('BrokerAuthorization', { authorizationUrl, brokerName }),
    });
  }

  return { startAuthorization, pendingBrokerId: isPending ? variables : null };
}
