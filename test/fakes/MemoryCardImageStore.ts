import type { CardImageStore } from '../../src/api/services';

export class MemoryCardImageStore implements CardImageStore {
  /** By file name, the temporary URI that each file was saved from. */
  readonly files = new Map<string, string>();
  /** Changing it moves the files, as an iOS app update does. */
  directoryUri = 'file:///documents/cards';
  /** While true, `save` and `remove` reject and change nothing. */
  shouldFailWrites = false;

  async save(temporaryUri: string, fileName: string) {
    this.assertWritable();
    this.files.set(fileName, temporaryUri);
  }

  getUri(fileName: string) {
    return `${this.directoryUri}/${fileName}`;
  }

  async listFileNames() {
    return [...this.files.keys()];
  }

  async remove(fileName: string) {
    this.assertWritable();
    this.files.delete(fileName);
  }

  private assertWritable() {
    if (this.shouldFailWrites) {
      throw new Error('Write failed: shouldFailWrites is true');
    }
  }
}
