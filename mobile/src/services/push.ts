export type PushPermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface PushRegistration {
  token: string;
  platform: 'ios' | 'android';
}

export interface OpenedNotification {
  ticker: string;
}

export interface PushService {
  getPermissionStatus(): Promise<PushPermissionStatus>;
  /** Requests permission if it is undetermined. Resolves to null when it is denied. */
  register(): Promise<PushRegistration | null>;
  /** Calls `handler` when the user opens a notification. Returns the unsubscribe function. */
  onOpen(handler: (notification: OpenedNotification) => void): () => void;
}

export function createPushService(): PushService {
  return {
    getPermissionStatus: async () => 'undetermined',
    register: async () => null,
    onOpen: () => () => undefined,
  };
}
