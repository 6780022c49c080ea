import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { openDatabaseAsync } from 'expo-sqlite';

/** Concurrent first opens fail while expo-sqlite starts its worker, so one open goes first. */
async function startSqliteWorker(): Promise<void> {
  const database = await openDatabaseAsync(':memory:');
  await database.closeAsync();
}

export async function preparePlatform(): Promise<void> {
  await Promise.all([
    LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` }),
    startSqliteWorker(),
  ]);
}
