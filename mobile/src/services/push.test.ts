import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createPushService } from './push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: 'device-token' })),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const notifications = jest.mocked(Notifications);

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reads the permission %j as %s', async (permission, expectedStatus) => {
  notifications.getPermissionsAsync.mockResolvedValue(permission as never);

  expect(await createPushService().getPermissionStatus()).toBe(expectedStatus);
});

it("registers with the platform's own token", async () => {
  notifications.requestPermissionsAsync.mockResolvedValue({ granted: true } as never);

  const registration = await createPushService().register();

  expect(registration).toEqual({ token: 'device-token', platform: Platform.OS });
});

it('has no registration when the prompt is refused', async () => {
  notifications.requestPermissionsAsync.mockResolvedValue({ granted: false } as never);

  expect(await createPushService().register()).toBeNull();
});

it('reads one refusal as denied although Android could ask again', async () => {
  const permission = { granted: false, canAskAgain: true } as never;
  notifications.requestPermissionsAsync.mockResolvedValue(permission);
  notifications.getPermissionsAsync.mockResolvedValue(permission);

  await createPushService().register();

  expect(await createPushService().getPermissionStatus()).toBe('denied');
});

it('delivers and clears the notification that started the app', () => {
  const data = { alertId: 'alert-1', ticker: 'AAPL' };
  const response = { notification: { request: { content: { data } } } };
  notifications.getLastNotificationResponse.mockReturnValue(response as never);
  const handler = jest.fn();

  createPushService().onOpen(handler);

  expect(handler.mock.calls).toEqual([[data]]);
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});
