import * as v from 'valibot';

import type { KeyValueStorage } from '@/services/keyValueStorage';

/** Returns `input` if it satisfies `schema`, and else `fallback`. */
export type RecoverValue = <Value, Fallback = Value>(
  schema: v.GenericSchema<unknown, Value>,
  input: unknown,
  fallback: Fallback,
) => Value | Fallback;

/** A JSON value under one storage key. */
export interface StoredDocument<Value> {
  key: string;
  /** Builds a valid value from `json`, which is undefined if nothing readable is stored. */
  restoreValue(json: unknown, recoverValue: RecoverValue): Value;
}

export const JsonArraySchema = v.array(v.unknown());

export const JsonObjectSchema = v.custom<Record<string, unknown>>(
  (input) => typeof input === 'object' && input !== null && !Array.isArray(input),
);

const JsonTextSchema = v.pipe(v.string(), v.parseJson());

/** Copies `text` to the first free backup key, unless an earlier launch has already copied it. */
const backUpText = async (storage: KeyValueStorage, key: string, text: string): Promise<void> => {
  for (let backupNumber = 1; ; backupNumber += 1) {
    const backupKey = `${key}.backup.${backupNumber}`;
    const backupText = await storage.getItem(backupKey);
    if (backupText === text) return;
    if (backupText === null) return storage.setItem(backupKey, text);
  }
};

/**
 * Passes what is valid in the stored text to `applyValue`, and backs up a corrupt text. Rejects if
 * the read or the backup fails: the key must not be written until a later call resolves.
 */
export const loadDocument = async <Value>(
  storage: KeyValueStorage,
  { key, restoreValue }: StoredDocument<Value>,
  applyValue: (value: Value) => void,
): Promise<void> => {
  let isCorrupt = false;
  const recoverValue: RecoverValue = (schema, input, fallback) => {
    // An absent value is not corrupt: an earlier release did not write it.
    if (input === undefined) return fallback;
    const result = v.safeParse(schema, input);
    if (!result.success) isCorrupt = true;
    return result.success ? result.output : fallback;
  };

  const text = (await storage.getItem(key)) ?? undefined;
  applyValue(restoreValue(recoverValue(JsonTextSchema, text, undefined), recoverValue));
  if (isCorrupt && text) await backUpText(storage, key, text);
};

export const writeDocument = <Value>(
  storage: KeyValueStorage,
  { key }: StoredDocument<Value>,
  value: Value,
): Promise<void> => storage.setItem(key, JSON.stringify(value));
