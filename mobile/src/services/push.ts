import * as Notifications from 'expo-notifications';
import Storage from 'expo-sqlite/kv-store';
import { Linking, Platform } from 'react-native';

export type PushPermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface PushRegistration {
  token: string;
  platform: 'ios' | 'android';
}

export interface OpenedNotification {
  alertId: string;
  ticker: string;
}

export interface PushService {
  getPermissionStatus(): Promise<PushPermissionStatus>;
  /** Requests permission if it is undetermined. Resolves to null when it is denied. */
  register(): Promise<PushRegistration | null>;
  /**
   * Calls `handler` once for each notification that the user opens, including the one that
   * started the app. Returns the unsubscribe function.
   */
  onOpen(handler: (notification: OpenedNotification) => void): () => void;
  openSystemSettings(): Promise<void>;
  /** Removes the delivered notifications from the system tray. */
  dismissNotifications(): Promise<void>;
}

/** The server sends the same id with each FCM message. */
const ANDROID_CHANNEL_ID = 'alerts';
const REFUSAL_STORAGE_KEY = 'push-permission-refused';

async function getPermissionStatus(): Promise<PushPermissionStatus> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  // Android 13 reports the same `status` and `canAskAgain` before and after the first refusal.
  const wasRefused = (await Storage.getItemAsync(REFUSAL_STORAGE_KEY)) !== null;
  return canAskAgain && !wasRefused ? 'undetermined' : 'denied';
}

async function register(): Promise<PushRegistration | null> {
  const platform = Platform.OS === 'android' ? 'android' : 'ios';
  // Android shows the permission prompt only once a channel exists.
  if (platform === 'android') {
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: 'Alerts',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  if (!(await Notifications.requestPermissionsAsync()).granted) {
    await Storage.setItemAsync(REFUSAL_STORAGE_KEY, 'true');
    return null;
  }
  return { token: (await Notifications.getDevicePushTokenAsync()).data, platform };
}

function onOpen(handler: (notification: OpenedNotification) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null) {
    if (response === null) return;
    // Otherwise the next subscriber, such as the next user to sign in, would receive it again.
    Notifications.clearLastNotificationResponse();
    const { alertId, ticker } = response.notification.request.content.data ?? {};
    if (typeof alertId === 'string' && typeof ticker === 'string') handler({ alertId, ticker });
  }

  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createPushService(): PushService {
  // Without a handler, a notification that arrives in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    getPermissionStatus,
    register,
    onOpen,
    openSystemSettings: () => Linking.openSettings(),
    dismissNotifications: () => Notifications.dismissAllNotificationsAsync(),
  };
}
