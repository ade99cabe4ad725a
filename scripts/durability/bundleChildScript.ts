import { join } from 'node:path';

/**
 * Bundles `<name>.ts` into `outputDirectory` and returns the bundle's path.
 * Loading TypeScript in every child would take most of each run's time.
 */
export async function bundleChildScript(
  name: string,
  outputDirectory: string,
): Promise<string> {
  const vite = await import('vite');
  await vite.build({
    configFile: false,
    logLevel: 'error',
    resolve: {
      alias: [
        {
          find: /^@(domain|data)\//,
          replacement: `${__dirname}/../../src/$1/`,
        },
        { find: /^@test\//, replacement: `${__dirname}/../../test/` },
      ],
    },
    ssr: { noExternal: true, external: ['libsql'] },
    build: {
      ssr: join(__dirname, `${name}.ts`),
      outDir: outputDirectory,
      emptyOutDir: false,
      rolldownOptions: {
        output: {
          format: 'cjs',
          entryFileNames: `${name}.cjs`,
          // A native addon cannot be bundled.
          paths: { libsql: require.resolve('libsql') },
        },
      },
    },
  });
  return join(outputDirectory, `${name}.cjs`);
}
