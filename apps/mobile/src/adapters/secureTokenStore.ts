import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from "expo-secure-store";
import type { TokenStore } from "@/services/services";

const TOKEN_KEY = "sessionToken";
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore: TokenStore = {
  getToken: () => getItemAsync(TOKEN_KEY, OPTIONS),
  setToken: (sessionToken) => setItemAsync(TOKEN_KEY, sessionToken, OPTIONS),
  deleteToken: () => deleteItemAsync(TOKEN_KEY, OPTIONS),
};
