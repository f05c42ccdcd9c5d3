import { exists, unlink } from 'react-native-fs';

/** Removes a file or a directory tree. Unlike `unlink`, it resolves when `path` does not exist. */
export async function removePath(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}
