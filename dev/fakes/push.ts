import type {
  OpenedNotification,
  PushPermissionStatus,
  PushService,
} from '@fourscore/mobile/src/services/push';
import Storage from 'expo-sqlite/kv-store';

import { devicePlatform, getDeviceId, requestFakes } from './device';

declare global {
  /** Set by a browser test whose user refuses the permission prompt. */
  var fourscoreDeniesNotifications: boolean | undefined;
}

export interface DeliveredPush {
  title: string;
  body: string;
  data: OpenedNotification;
}

interface PollResponse {
  pushes: DeliveredPush[];
  tappedPush: DeliveredPush | null;
}

const PERMISSION_STORAGE_KEY = 'fake-push-permission';
const POLL_INTERVAL_MS = 1000;

const openHandlers = new Set<(notification: OpenedNotification) => void>();
const receiveHandlers = new Set<(push: DeliveredPush) => void>();
let receivedCount: number | undefined;

export function onPushReceived(handler: (push: DeliveredPush) => void): () => void {
  receiveHandlers.add(handler);
  return () => void receiveHandlers.delete(handler);
}

export function openPush(push: DeliveredPush): void {
  openHandlers.forEach((handler) => handler(push.data));
}

async function getPermissionStatus(): Promise<PushPermissionStatus> {
  const status = await Storage.getItemAsync(PERMISSION_STORAGE_KEY);
  return (status as PushPermissionStatus | null) ?? 'undetermined';
}

/** Collects what the fake APNs or FCM delivered to this device, and any tap from the control page. */
async function pollDevice(): Promise<void> {
  if ((await getPermissionStatus()) !== 'granted') return;
  const path = `/push/devices/${await getDeviceId()}/poll`;
  // While the fakes are unreachable, the next poll is the retry.
  const response = await requestFakes<PollResponse>(path, {}).catch(() => null);
  if (response === null) return;
  // The first poll finds the pushes from before this launch, which get no banner.
  const newPushes = response.pushes.slice(receivedCount ?? response.pushes.length);
  receivedCount = response.pushes.length;
  newPushes.forEach((push) => receiveHandlers.forEach((handler) => handler(push)));
  if (response.tappedPush) openPush(response.tappedPush);
}

export function createFakePushService(): PushService {
  return {
    getPermissionStatus,
    register: async () => {
      if ((await getPermissionStatus()) === 'undetermined') {
        const answer = globalThis.fourscoreDeniesNotifications ? 'denied' : 'granted';
        await Storage.setItemAsync(PERMISSION_STORAGE_KEY, answer);
      }
      if ((await getPermissionStatus()) === 'denied') return null;
      await pollDevice();
      return { token: await getDeviceId(), platform: devicePlatform };
    },
    onOpen: (handler) => {
      openHandlers.add(handler);
      const timer = setInterval(pollDevice, POLL_INTERVAL_MS);
      return () => {
        clearInterval(timer);
        openHandlers.delete(handler);
      };
    },
    // Stands for a visit to the system settings in which the user allows notifications.
    openSystemSettings: () => Storage.setItemAsync(PERMISSION_STORAGE_KEY, 'granted'),
    // The fake has no tray: its banner closes by itself.
    dismissNotifications: async () => undefined,
  };
}
