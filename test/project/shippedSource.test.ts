import { relative } from 'node:path';
import ts from 'typescript';
import { listFiles, readText, resolvePath } from './projectFiles';

const COMPILER_OPTIONS = {
  allowJs: true,
  moduleResolution: ts.ModuleResolutionKind.Bundler,
  resolveJsonModule: true,
};

const NETWORK_IDENTIFIERS = [
  'downloadFile',
  'EventSource',
  'fetch',
  'sendBeacon',
  'uploadFiles',
  'WebSocket',
  'XMLHttpRequest',
];

function resolveImport(specifier, importerPath) {
  const { resolvedModule } = ts.resolveModuleName(
    specifier,
    resolvePath(importerPath),
    COMPILER_OPTIONS,
    ts.sys,
  );
  if (!resolvedModule) {
    throw new Error(`Cannot resolve ${specifier} from ${importerPath}`);
  }
  return relative(resolvePath('.'), resolvedModule.resolvedFileName);
}

/** Returns the project files that `entryPath` imports, directly or not, and `entryPath` itself. */
function listImportGraph(entryPath) {
  const paths = new Set([entryPath]);
  for (const path of paths) {
    ts.preProcessFile(readText(path), true, true)
      .importedFiles.filter(({ fileName }) => fileName.startsWith('.'))
      .forEach(({ fileName }) => paths.add(resolveImport(fileName, path)));
  }
  return [...paths];
}

function usesNetwork(node) {
  const isNetworkIdentifier = ts.isIdentifier(node) && NETWORK_IDENTIFIERS.includes(node.text);
  const isRemoteUrl =
    (ts.isStringLiteralLike(node) || ts.isTemplateHead(node)) && /^(http|ws)s?:/.test(node.text);
  return isNetworkIdentifier || isRemoteUrl || Boolean(ts.forEachChild(node, usesNetwork));
}

function parseSource(path, text = readText(path)) {
  return ts.createSourceFile(path, text, ts.ScriptTarget.Latest);
}

test('index.js imports nothing from dev/, test/ or scripts/', () => {
  const paths = listImportGraph('index.js');

  expect(paths).toEqual(expect.arrayContaining(['src/App.tsx', 'src/api/native/motionSource.ts']));
  expect(paths.filter(path => /^(dev|test|scripts)\//.test(path))).toEqual([]);
});

test('src/ has no network call and no remote URL', () => {
  const paths = listFiles('src', /\.tsx?$/);

  expect(paths.filter(path => usesNetwork(parseSource(path)))).toEqual([]);
});

test.each(['fetch(url)', 'new WebSocket(url)', '<Image source={{ uri: `https://${host}` }} />'])(
  'the network check detects %s',
  code => {
    expect(usesNetwork(parseSource('example.tsx', code))).toBe(true);
  },
);
