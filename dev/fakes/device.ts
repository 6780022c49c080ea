import Storage from 'expo-sqlite/kv-store';
import { Platform } from 'react-native';

import { fakesUrl } from '../environment';

const STORAGE_KEY = 'fake-device-id';
const ID_LENGTH = 64;

/** The browser stands in for an iPhone. */
export const devicePlatform = Platform.OS === 'android' ? 'android' : 'ios';

let deviceId: Promise<string> | undefined;

async function loadDeviceId(): Promise<string> {
  const storedId = await Storage.getItemAsync(STORAGE_KEY);
  if (storedId) return storedId;
  const digits = Array.from({ length: ID_LENGTH }, () =>
    Math.floor(Math.random() * 16).toString(16),
  );
  await Storage.setItemAsync(STORAGE_KEY, digits.join(''));
  return digits.join('');
}

/** Identifies this installation: it is both the push token and the store account. */
export function getDeviceId(): Promise<string> {
  return (deviceId ??= loadDeviceId());
}

/** Calls the fake outside services: a POST when there is a `body`, otherwise a GET. */
export async function requestFakes<Result>(path: string, body?: object): Promise<Result> {
  const response = await fetch(
    fakesUrl + path,
    body && {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    },
  );
  if (!response.ok) throw new Error(`${path} returned status ${response.status}`);
  return response.json();
}
