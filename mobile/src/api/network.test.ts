import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { startNetworkMonitoring } from './network';

it('counts a 503 from the reachability probe as connectivity', async () => {
  startNetworkMonitoring('http://127.0.0.1');
  const [{ reachabilityTest }] = jest.mocked(NetInfo.configure).mock.lastCall;

  expect(await reachabilityTest({ ok: false, status: 503 })).toBe(true);
});

it('reads the network state again when the app becomes active', () => {
  startNetworkMonitoring('http://127.0.0.1');
  const [, handleAppStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall;

  handleAppStateChange('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
