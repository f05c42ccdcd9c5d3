/** The storage format that this version writes. docs/storage.md describes it. */
export const FORMAT_VERSION = 1;

export type RecordKind = 'settings' | 'vehicle' | 'drive' | 'card';

export interface ParsedKey {
  version: number;
  kind: string;
  id: string;
}

const KEY_PATTERN = /^v(\d+)\/([^/]*)\/?(.*)$/;

/** SQLite before 3.32, which Android has up to version 11, takes 999 parameters a statement. */
const MAX_BATCH_SIZE = 900;

export function splitIntoBatches(keys: string[]): string[][] {
  return Array.from({ length: Math.ceil(keys.length / MAX_BATCH_SIZE) }, (_, index) =>
    keys.slice(index * MAX_BATCH_SIZE, (index + 1) * MAX_BATCH_SIZE),
  );
}

export function formatKey(kind: RecordKind, id: string): string {
  return `v${FORMAT_VERSION}/${kind}/${id}`;
}

/** Returns null for a key that is not in any version of the format. */
export function parseKey(key: string): ParsedKey | null {
  const match = KEY_PATTERN.exec(key);
  if (match === null) {
    return null;
  }
  const [, version, kind = '', id = ''] = match;
  return { version: Number(version), kind, id };
}
