export const storedItems = new Map<string, string>();

/** An in-memory expo-sqlite/kv-store. */
export const storage = {
  getAllKeysAsync: async () => [...storedItems.keys()],
  getItemAsync: async (key: string) => storedItems.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => void storedItems.set(key, value),
  removeItemAsync: async (key: string) => storedItems.delete(key),
};
