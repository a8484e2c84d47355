import { z } from 'zod';

import type { StorageAdapter } from '@/adapters/storage/types';

/** Increment when a stored shape changes incompatibly, and migrate older values in `read`. */
const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), value: z.unknown() });

export class StorageWriteError extends Error {}

/** JSON values under one key prefix, each stored with its format version. */
export interface VersionedStorage {
  /** Returns undefined when the value is absent, corrupt, or of an unknown format version. */
  read<Value>(key: string, schema: z.ZodType<Value>): Value | undefined;
  readRaw(key: string): string | undefined;
  /** @throws {StorageWriteError} When the value was not stored. */
  write(key: string, value: unknown): void;
  /** For values that can be fetched or derived again. Returns false when it was not stored. */
  tryWrite(key: string, value: unknown): boolean;
  remove(key: string): void;
  listKeys(): string[];
  /** Returns the storage for the keys under `name`. */
  createScope(name: string): VersionedStorage;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function createVersionedStorage(adapter: StorageAdapter, prefix = ''): VersionedStorage {
  function writeValue(key: string, value: unknown): void {
    const text = JSON.stringify({ version: FORMAT_VERSION, value });
    try {
      adapter.set(prefix + key, text);
    } catch (cause) {
      throw new StorageWriteError(`Could not store ${text.length} characters at ${key}`, { cause });
    }
  }

  return {
    read(key, schema) {
      const text = adapter.getString(prefix + key);
      if (text === undefined) return undefined;
      const envelope = envelopeSchema.safeParse(parseJson(text));
      return envelope.success ? schema.safeParse(envelope.data.value).data : undefined;
    },
    readRaw: (key) => adapter.getString(prefix + key),
    write: writeValue,
    tryWrite(key, value) {
      try {
        writeValue(key, value);
        return true;
      } catch {
        return false;
      }
    },
    remove: (key) => adapter.remove(prefix + key),
    listKeys: () =>
      adapter
        .getAllKeys()
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
    createScope: (name) => createVersionedStorage(adapter, `${prefix}${encodeURIComponent(name)}/`),
  };
}
