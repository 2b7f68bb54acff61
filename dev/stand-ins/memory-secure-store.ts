import type { SecureStoreAdapter } from "../../src/types/adapters";

export const createMemorySecureStore = (items = new Map<string, string>()): SecureStoreAdapter => ({
  getItem: async (key) => items.get(key) ?? null,
  setItem: async (key, value) => {
    items.set(key, value);
  },
  deleteItem: async (key) => {
    items.delete(key);
  },
});
