import type { PushService } from '@fourscore/mobile/src/services/push';

export function createFakePushService(): PushService {
  return {
    getPermissionStatus: async () => 'granted',
    register: async () => ({ token: 'fake-device-token', platform: 'ios' }),
    onOpen: () => () => undefined,
  };
}
