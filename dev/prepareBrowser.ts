import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { openDatabaseAsync } from 'expo-sqlite';
import Storage from 'expo-sqlite/kv-store';
import { Appearance } from 'react-native';

declare global {
  /** Lets the browser tests wait for the app's throttled writes. */
  var fourscoreReadStorage: (key: string) => Promise<string | null>;
}

globalThis.fourscoreReadStorage = (key) => Storage.getItemAsync(key);

// react-native-web lacks this method, and a browser has no native UI for it to affect.
Object.assign(Appearance, { setColorScheme: () => undefined });

/** Concurrent first opens fail while expo-sqlite starts its worker, so one open goes first. */
async function startSqliteWorker(): Promise<void> {
  const database = await openDatabaseAsync(':memory:');
  await database.closeAsync();
}

/** Loads Skia and SQLite, which a phone has natively. */
export async function prepareBrowser(): Promise<void> {
  await Promise.all([
    LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` }),
    startSqliteWorker(),
  ]);
}
