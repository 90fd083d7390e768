import type { SecretStore } from "@nhip/sync/session/secretStore";

/** A browser has no keychain; its storage is private to the server's origin. */
export const secureStore: SecretStore = {
  get: async (key) => localStorage.getItem(key),
  set: async (key, value) => localStorage.setItem(key, value),
  remove: async (key) => localStorage.removeItem(key),
};
