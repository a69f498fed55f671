// Saved data: one storage key per record, holding `{ format, value }`. See docs/data.md.
import { UserFacingError } from '../utils/UserFacingError.js';

const STORAGE_FORMAT = 1;
const KEY_PREFIX = 'nightlot:';
const BACKUP_KEY_PREFIX = 'nightlot-unreadable:';

/** `storage` has AsyncStorage's interface. */
export function createRecordStore(storage) {
  // Keys whose stored value was parsed or written by this process, and so is safe to replace.
  const verifiedKeys = new Set();
  const unreadableKeys = new Set();
  let writeQueue = Promise.resolve();

  async function readStorageKey(storageKey, schema) {
    try {
      const text = await storage.getItem(storageKey);
      if (text === null) return null;
      const { format, value } = JSON.parse(text);
      if (format !== STORAGE_FORMAT) throw new Error(`Unknown storage format ${format}`);
      const record = schema.parse(value);
      verifiedKeys.add(storageKey);
      return record;
    } catch {
      unreadableKeys.add(storageKey);
      return null;
    }
  }

  async function backUpUnverifiedValue(storageKey) {
    if (verifiedKeys.has(storageKey)) return;
    const text = await storage.getItem(storageKey);
    if (text !== null)
      await storage.setItem(`${BACKUP_KEY_PREFIX}${Date.now()}:${storageKey}`, text);
    verifiedKeys.add(storageKey);
  }

  /** Writes run one at a time, so that they reach storage in the order of the calls. */
  function enqueueWrite(key, write) {
    const result = writeQueue.then(async () => {
      try {
        await backUpUnverifiedValue(KEY_PREFIX + key);
        await write(KEY_PREFIX + key);
      } catch (cause) {
        const message = 'Nothing was changed. Your phone’s storage may be full.';
        throw new UserFacingError('storage_failed', message, { cause });
      }
    });
    writeQueue = Promise.allSettled([result]);
    return result;
  }

  return {
    /** Returns the record, or null if it is absent or does not match the zod `schema`. */
    readRecord: (key, schema) => readStorageKey(KEY_PREFIX + key, schema),

    /** Returns the readable records whose keys start with `keyPrefix`. */
    async readRecords(keyPrefix, schema) {
      const storageKeys = await storage.getAllKeys().catch(() => {
        unreadableKeys.add(keyPrefix);
        return [];
      });
      // Not multiGet: on Android one unreadable row fails the whole call.
      const records = await Promise.all(
        storageKeys
          .filter((storageKey) => storageKey.startsWith(KEY_PREFIX + keyPrefix))
          .map((storageKey) => readStorageKey(storageKey, schema)),
      );
      return records.filter((record) => record !== null);
    },

    writeRecord: (key, value) =>
      enqueueWrite(key, (storageKey) =>
        storage.setItem(storageKey, JSON.stringify({ format: STORAGE_FORMAT, value })),
      ),
    deleteRecord: (key) => enqueueWrite(key, (storageKey) => storage.removeItem(storageKey)),
    getUnreadableCount: () => unreadableKeys.size,
  };
}
