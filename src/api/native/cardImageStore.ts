import { DocumentDirectoryPath, mkdir, moveFile, readdir } from 'react-native-fs';
import type { CardImageStore } from '../services';
import { removePath } from './removePath';

export function createCardImageStore(): CardImageStore {
  const directory = `${DocumentDirectoryPath}/cards`;

  function getPath(fileName: string): string {
    return `${directory}/${fileName}`;
  }

  /** The option applies to iOS. Android's backup is disabled in the manifest. */
  function createDirectory(): Promise<void> {
    return mkdir(directory, { NSURLIsExcludedFromBackupKey: true });
  }

  return {
    async save(temporaryUri, fileName) {
      await createDirectory();
      // On iOS, moveFile rejects when the destination exists.
      await removePath(getPath(fileName));
      await moveFile(temporaryUri, getPath(fileName));
    },
    getUri: fileName => `file://${getPath(fileName)}`,
    async listFileNames() {
      await createDirectory();
      return readdir(directory);
    },
    remove: fileName => removePath(getPath(fileName)),
  };
}
