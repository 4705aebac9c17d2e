import fs from 'node:fs/promises';
import path from 'node:path';

import { bundleFunctions } from '../../config/bundleFunctions';
import type { Chunk } from './checkStartupSize';
import { runCommand, runReactNativeCli } from './runCommand';

export const NATIVE_OUTPUT_DIRECTORY = 'dist/native';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'
}/hermesc`;

export type Bundle = {
  name: string;
  entryPath: string;
  /** Relative to the repository root. */
  modulePaths: string[];
};

function describeBundle(
  name: string,
  entryPath: string,
  moduleIds: string[],
): Bundle {
  const modulePaths = moduleIds.map(moduleId => path.relative('.', moduleId));
  return { name, entryPath, modulePaths };
}

/** Builds the release bundle and its bytecode, as Xcode and Gradle do. */
export async function buildNativeBundle(
  platform: 'ios' | 'android',
): Promise<Bundle> {
  const bundlePath = `${NATIVE_OUTPUT_DIRECTORY}/${platform}.js`;
  await runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    '--max-workers=1',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  await runCommand(HERMESC_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    `-out=${NATIVE_OUTPUT_DIRECTORY}/${platform}.hbc`,
    bundlePath,
  ]);
  const { sources } = JSON.parse(
    await fs.readFile(`${bundlePath}.map`, 'utf8'),
  ) as { sources: string[] };
  return describeBundle(platform, 'index.js', sources);
}

/** Writes dist/web, as `npm run build:web` does. */
export async function buildWebBundle(): Promise<Bundle & { chunks: Chunk[] }> {
  const { build } = await import('vite');
  const chunks = [await build({ logLevel: 'error' })]
    .flat()
    .flatMap(result => ('output' in result ? result.output : []))
    .filter(file => file.type === 'chunk');
  const moduleIds = chunks.flatMap(chunk => chunk.moduleIds);
  return { ...describeBundle('web', 'index.web.ts', moduleIds), chunks };
}

export async function buildFunctionsBundle(): Promise<Bundle> {
  const { inputs } = await bundleFunctions('functions');
  return describeBundle(
    'functions',
    'functions/src/index.ts',
    Object.keys(inputs),
  );
}
