import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';

export const PLATFORMS = ['android', 'ios'] as const;

export type Platform = (typeof PLATFORMS)[number];

export interface Bundle {
  platform: Platform;
  bundlePath: string;
  sourceMapPath: string;
}

/** Writes the release bundle of `platform` and its source map to `build/`. */
export function buildBundle(platform: Platform): Bundle {
  const bundlePath = `build/${platform}.jsbundle`;
  const sourceMapPath = `${bundlePath}.map`;
  mkdirSync('build', { recursive: true });
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      // The Gradle and Xcode builds do not minify the input of hermesc either.
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
    ],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
  return { platform, bundlePath, sourceMapPath };
}
