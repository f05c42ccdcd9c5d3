import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Resolves `path` against the project root. */
export function resolvePath(path) {
  return join(__dirname, '../..', path);
}

export function readText(path) {
  return readFileSync(resolvePath(path), 'utf8');
}

/** Returns the files under `directory` that match `pattern`, relative to the project root. */
export function listFiles(directory, pattern) {
  return readdirSync(resolvePath(directory), { recursive: true })
    .filter(path => pattern.test(path))
    .map(path => join(directory, path))
    .sort();
}

/** Returns the size and colour type in a PNG file's IHDR chunk. */
export function readPngHeader(path) {
  const bytes = readFileSync(resolvePath(path));
  const colorType = { 2: 'rgb', 6: 'rgba' }[bytes[25]];
  return { width: bytes.readUInt32BE(16), height: bytes.readUInt32BE(20), colorType };
}
