import type { SecureStore } from '../../src/lib/device/secureStore';

export const previewSecureStore: SecureStore = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
};
