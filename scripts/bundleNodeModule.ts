import { basename, join } from 'node:path';

/**
 * Bundles `sourcePath` into `outputDirectory` and returns the bundle's path. A
 * bundle starts without compiling, and runs without tsx's import wrappers.
 */
export async function bundleNodeModule(
  sourcePath: string,
  outputDirectory: string,
): Promise<string> {
  const fileName = `${basename(sourcePath, '.ts')}.cjs`;
  const vite = await import('vite');
  await vite.build({
    configFile: false,
    logLevel: 'error',
    resolve: {
      alias: [
        {
          find: /^@(domain|data)\//,
          replacement: `${__dirname}/../src/$1/`,
        },
        { find: /^@test\//, replacement: `${__dirname}/../test/` },
      ],
    },
    ssr: { noExternal: true, external: ['libsql'] },
    build: {
      ssr: sourcePath,
      outDir: outputDirectory,
      emptyOutDir: false,
      rolldownOptions: {
        output: {
          format: 'cjs',
          entryFileNames: fileName,
          // A native addon cannot be bundled.
          paths: { libsql: require.resolve('libsql') },
        },
      },
    },
  });
  return join(outputDirectory, fileName);
}
