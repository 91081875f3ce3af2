import { createChunkedStorage } from "./chunkedStorage";

const ANDROID_VALUE_LIMIT_BYTES = 2 * 1024 * 1024;

/** Stores values as UTF-8 and limits their size, as AsyncStorage does on Android. */
function createFakeStorage() {
  const buffersByKey = new Map();
  return {
    getAllKeys: async () => [...buffersByKey.keys()],
    getItem: async (key) => buffersByKey.get(key)?.toString() ?? null,
    removeItem: async (key) => buffersByKey.delete(key),
    setItem: jest.fn(async (key, value) => {
      if (Buffer.byteLength(value) > ANDROID_VALUE_LIMIT_BYTES) throw new Error("Row too big");
      buffersByKey.set(key, Buffer.from(value));
    }),
  };
}

test.each([
  ["a value over the per-key limit", "é".repeat(3_000_000)],
  ["a surrogate pair on a chunk boundary", `a${"👗".repeat(300_000)}`],
])("reads back %s", async (_description, value) => {
  const storage = createChunkedStorage(createFakeStorage());

  await storage.setItem("catalog", value);

  expect((await storage.getItem("catalog")) === value).toBe(true);
});

test("a write that fails after its first chunk keeps the previous value", async () => {
  const fakeStorage = createFakeStorage();
  const storage = createChunkedStorage(fakeStorage);
  await storage.setItem("catalog", "previous");
  fakeStorage.setItem
    .mockImplementationOnce(fakeStorage.setItem.getMockImplementation())
    .mockRejectedValueOnce(new Error("Disk full"));

  await expect(storage.setItem("catalog", "x".repeat(1_200_000))).rejects.toThrow("Disk full");

  expect(await storage.getItem("catalog")).toBe("previous");
});

test("a write removes the previous value's chunks", async () => {
  const fakeStorage = createFakeStorage();
  const storage = createChunkedStorage(fakeStorage);
  await storage.setItem("catalog", "x".repeat(1_200_000));

  await storage.setItem("catalog", "short");

  expect((await fakeStorage.getAllKeys()).sort()).toEqual(["catalog", "catalog/2/0"]);
});

test("a removal issued during a write leaves no key", async () => {
  const fakeStorage = createFakeStorage();
  const storage = createChunkedStorage(fakeStorage);

  await Promise.all([storage.setItem("bookmarks", "value"), storage.removeItem("bookmarks")]);

  expect(await fakeStorage.getAllKeys()).toEqual([]);
});
