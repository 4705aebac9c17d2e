import { build, type Metafile } from 'esbuild';

/** Bundles `<packageDirectory>/src/index.ts` into `lib/index.js`. */
export async function bundleFunctions(
  packageDirectory: string,
): Promise<Metafile> {
  const { metafile } = await build({
    entryPoints: [`${packageDirectory}/src/index.ts`],
    outfile: `${packageDirectory}/lib/index.js`,
    bundle: true,
    packages: 'external',
    platform: 'node',
    target: 'node20',
    metafile: true,
  });
  return metafile;
}
