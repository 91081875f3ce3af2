import { secureTokenStore } from "./secureTokenStore";

jest.mock("expo-secure-store", () => {
  const valuesByKey = new Map();
  return {
    getItemAsync: async (key) => valuesByKey.get(key) ?? null,
    setItemAsync: async (key, value) => valuesByKey.set(key, value),
    deleteItemAsync: async (key) => valuesByKey.delete(key),
  };
});

beforeEach(() => secureTokenStore.setToken("token-1"));

test("a stored token is read back", async () => {
  expect(await secureTokenStore.getToken()).toBe("token-1");
});

test("a deleted token is gone", async () => {
  await secureTokenStore.deleteToken();

  expect(await secureTokenStore.getToken()).toBeNull();
});
