/**
 * Runs the steps of a release build that need neither Xcode nor the Android SDK: autolinking,
 * codegen, Metro and hermesc, for both platforms.
 */
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { relative, sep } from 'node:path';
import { dependencies } from '../package.json';

const PLATFORMS = ['ios', 'android'] as const;
type Platform = (typeof PLATFORMS)[number];

/** The part of the output of `react-native config` that this script reads. */
interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

const OUTPUT_DIRECTORY = 'output/bundle';
const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'scripts'];
const HERMESC_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;
const REACT_NATIVE_CLI = 'node_modules/react-native/cli.js';

function runReactNative(command: string, options: Record<string, string>): void {
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  execFileSync(process.execPath, [REACT_NATIVE_CLI, command, ...flags], { stdio: 'inherit' });
}

function readAutolinkingConfig(): AutolinkingConfig {
  return JSON.parse(
    execFileSync(process.execPath, [REACT_NATIVE_CLI, 'config'], { encoding: 'utf8' }),
  );
}

/** Every native library here supports both platforms, and has an android directory. */
function listNativeDependencies(): string[] {
  return Object.keys(dependencies).filter(name => existsSync(`node_modules/${name}/android`));
}

function assertAutolinked(config: AutolinkingConfig, platform: Platform): void {
  const unlinkedNames = listNativeDependencies().filter(
    name => !config.dependencies[name]?.platforms[platform],
  );
  if (unlinkedNames.length > 0) {
    throw new Error(`Not autolinked on ${platform}: ${unlinkedNames.join(', ')}`);
  }
}

function assertNoDevelopmentCode(sourceMapPath: string): void {
  const sourceMap: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const developmentPaths = sourceMap.sources
    .map(source => relative('.', source))
    .filter(path => DEVELOPMENT_DIRECTORIES.some(directory => path.startsWith(directory + sep)));
  if (developmentPaths.length > 0) {
    throw new Error(`${sourceMapPath} holds development code: ${developmentPaths.join(', ')}`);
  }
}

/** Returns the path of the Hermes bytecode file. */
function buildBundle(platform: Platform): string {
  const directory = `${OUTPUT_DIRECTORY}/${platform}`;
  const bundlePath = `${directory}/index.bundle`;
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${directory}/index.hbc`;
  mkdirSync(directory, { recursive: true });

  runReactNative('codegen', { platform, outputPath: `${directory}/codegen` });
  runReactNative('bundle', {
    platform,
    dev: 'false',
    // Like Gradle and Xcode, leave minification to hermesc.
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': sourceMapPath,
    'assets-dest': `${directory}/assets`,
  });
  assertNoDevelopmentCode(sourceMapPath);
  execFileSync(HERMESC, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath], {
    stdio: 'inherit',
  });
  return bytecodePath;
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
const autolinkingConfig = readAutolinkingConfig();
for (const platform of PLATFORMS) {
  assertAutolinked(autolinkingConfig, platform);
  const bytecodePath = buildBundle(platform);
  console.log(`${bytecodePath}: ${(statSync(bytecodePath).size / 1e6).toFixed(2)} MB`);
}
