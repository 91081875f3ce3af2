export type KeyValueStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};

type ListableStorage = KeyValueStorage & { getAllKeys(): Promise<readonly string[]> };

/** Stored under the value's own key. Chunk `i` is under `<key>/<generation>/<i>`. */
type ChunkIndex = { generation: number; chunkCount: number };

// Android reads at most 2 MB per key, and a UTF-16 code unit takes up to 3 bytes in UTF-8.
const MAX_CHUNK_LENGTH = 500_000;
const MAX_SINGLE_UNIT_CODE_POINT = 0xffff;

function splitIntoChunks(value: string): string[] {
  const chunks: string[] = [];
  let start = 0;
  while (start < value.length) {
    const limit = start + MAX_CHUNK_LENGTH;
    const splitsSurrogatePair = (value.codePointAt(limit - 1) ?? 0) > MAX_SINGLE_UNIT_CODE_POINT;
    const end = splitsSurrogatePair ? limit - 1 : limit;
    chunks.push(value.slice(start, end));
    start = end;
  }
  return chunks;
}

function getChunkPrefix(key: string, generation: number): string {
  return `${key}/${generation}/`;
}

/**
 * Stores values of any size. A write stores new chunks first and their index last, so a failed
 * or interrupted write leaves the previous value readable. Operations run in call order.
 */
export function createChunkedStorage(storage: ListableStorage): KeyValueStorage {
  let lastOperation: Promise<unknown> = Promise.resolve();

  function enqueueOperation<T>(operation: () => Promise<T>): Promise<T> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  async function readIndex(key: string): Promise<ChunkIndex | null> {
    return JSON.parse((await storage.getItem(key)) ?? "null");
  }

  async function readValue(key: string): Promise<string | null> {
    const index = await readIndex(key);
    if (!index) return null;
    const prefix = getChunkPrefix(key, index.generation);
    const chunks = await Promise.all(
      Array.from({ length: index.chunkCount }, (_, position) => storage.getItem(prefix + position)),
    );
    return chunks.join("");
  }

  async function removeUnreferencedChunks(key: string): Promise<void> {
    const index = await readIndex(key);
    for (const storedKey of await storage.getAllKeys()) {
      const isReferenced = index && storedKey.startsWith(getChunkPrefix(key, index.generation));
      if (storedKey.startsWith(`${key}/`) && !isReferenced) await storage.removeItem(storedKey);
    }
  }

  async function writeValue(key: string, value: string): Promise<void> {
    const generation = ((await readIndex(key))?.generation ?? 0) + 1;
    const chunks = splitIntoChunks(value);
    try {
      for (const [position, chunk] of chunks.entries()) {
        await storage.setItem(getChunkPrefix(key, generation) + position, chunk);
      }
      await storage.setItem(key, JSON.stringify({ generation, chunkCount: chunks.length }));
    } finally {
      await removeUnreferencedChunks(key);
    }
  }

  async function removeValue(key: string): Promise<void> {
    await storage.removeItem(key);
    await removeUnreferencedChunks(key);
  }

  return {
    getItem: (key) => enqueueOperation(() => readValue(key)),
    setItem: (key, value) => enqueueOperation(() => writeValue(key, value)),
    removeItem: (key) => enqueueOperation(() => removeValue(key)),
  };
}
