/**
 * An in-memory react-native-fs. Like the iOS module, which is the stricter one, it rejects a
 * missing source, a missing directory and an existing destination.
 */
export const DocumentDirectoryPath = '/documents';
export const CachesDirectoryPath = '/caches';

/** File contents by path. */
export const files = new Map();
/** `mkdir` options by path. */
export const directories = new Map();

export function resetFileSystem() {
  files.clear();
  directories.clear();
}

function listFiles(directory) {
  return [...files.keys()].filter(path => path.startsWith(`${directory}/`));
}

function getPath(uri) {
  return uri.replace('file://', '');
}

export async function exists(path) {
  return files.has(path) || directories.has(path);
}

async function assertExists(path) {
  if (!(await exists(path))) {
    throw new Error(`ENOENT: ${path}`);
  }
}

export async function mkdir(path, options) {
  directories.set(path, options);
}

export async function readdir(directory) {
  await assertExists(directory);
  return listFiles(directory).map(path => path.slice(directory.length + 1));
}

export async function unlink(path) {
  await assertExists(path);
  [path, ...listFiles(path)].forEach(filePath => files.delete(filePath));
  directories.delete(path);
}

export async function copyFile(sourceUri, destinationPath) {
  await assertExists(getPath(sourceUri));
  await assertExists(destinationPath.slice(0, destinationPath.lastIndexOf('/')));
  if (files.has(destinationPath)) {
    throw new Error(`EEXIST: ${destinationPath}`);
  }
  files.set(destinationPath, files.get(getPath(sourceUri)));
}

export async function moveFile(sourceUri, destinationPath) {
  await copyFile(sourceUri, destinationPath);
  files.delete(getPath(sourceUri));
}
