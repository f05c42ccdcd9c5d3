import { createCardImageStore } from '../../src/api/native/cardImageStore';
import { directories, files, resetFileSystem } from './fakeFileSystem';

jest.mock('react-native-fs', () => require('./fakeFileSystem'));

const store = createCardImageStore();

function saveImage(fileName, content = 'image') {
  files.set('/tmp/capture.png', content);
  return store.save('file:///tmp/capture.png', fileName);
}

beforeEach(resetFileSystem);

test('save moves the temporary file into the card directory', async () => {
  await saveImage('a.png');

  expect([...files]).toEqual([['/documents/cards/a.png', 'image']]);
});

test('save replaces a file of the same name', async () => {
  await saveImage('a.png', 'first');
  await saveImage('a.png', 'second');

  expect([...files]).toEqual([['/documents/cards/a.png', 'second']]);
});

test('save rejects when the temporary file is missing', async () => {
  await expect(store.save('file:///tmp/missing.png', 'a.png')).rejects.toThrow('ENOENT');
});

test('the card directory is excluded from backup', async () => {
  await saveImage('a.png');

  expect(directories.get('/documents/cards')).toEqual({ NSURLIsExcludedFromBackupKey: true });
});

test('getUri resolves a file name against the documents directory', () => {
  expect(store.getUri('a.png')).toBe('file:///documents/cards/a.png');
});

test('a fresh install lists no files', async () => {
  expect(await store.listFileNames()).toEqual([]);
});

test('remove deletes only the named file', async () => {
  await saveImage('a.png');
  await saveImage('b.png');

  await store.remove('a.png');

  expect(await store.listFileNames()).toEqual(['b.png']);
});

test('remove resolves for a missing file', async () => {
  await expect(store.remove('missing.png')).resolves.toBeUndefined();
});
