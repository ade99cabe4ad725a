import { readFileSync } from 'node:fs';
import { Session } from 'node:inspector/promises';
import { SourceMap } from 'node:module';
import type { Bundle } from './buildBundle';

const PACKAGE_NAME_PATTERN = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/;

/** Returns the end offset of each function in `bundlePath` that `action` calls. */
async function recordCalledFunctions(
  bundlePath: string,
  action: () => Promise<void>,
): Promise<Set<number>> {
  const session = new Session();
  session.connect();
  try {
    await session.post('Profiler.enable');
    await session.post('Profiler.startPreciseCoverage', { callCount: true });
    await action();
    const { result } = await session.post('Profiler.takePreciseCoverage');
    return new Set(
      result
        .filter(script => script.url === bundlePath)
        .flatMap(script => script.functions)
        .flatMap(({ ranges }) => ranges)
        .filter(range => range.count > 0)
        .map(range => range.endOffset),
    );
  } finally {
    session.disconnect();
  }
}

/**
 * Returns the npm packages of which `action` evaluates a module, from V8's
 * function coverage and the source map. The bundle is not instrumented.
 */
export async function listEvaluatedPackages(
  { bundlePath, sourceMapPath }: Bundle,
  action: () => Promise<void>,
): Promise<Set<string>> {
  const endOffsets = await recordCalledFunctions(bundlePath, action);
  const sourceMap = new SourceMap(
    JSON.parse(readFileSync(sourceMapPath, 'utf8')),
  );
  const packageNames = new Set<string>();
  let lineOffset = 0;
  readFileSync(bundlePath, 'utf8')
    .split('\n')
    .forEach((line, lineIndex) => {
      // The closing brace of a module's factory is the first character of a line.
      if (endOffsets.has(lineOffset + 1)) {
        const entry = sourceMap.findEntry(lineIndex, 0);
        const packageName =
          'originalSource' in entry &&
          entry.originalSource
            ?.replaceAll('\\', '/')
            .match(PACKAGE_NAME_PATTERN)?.[1];
        if (packageName) {
          packageNames.add(packageName);
        }
      }
      lineOffset += line.length + 1;
    });
  return packageNames;
}
