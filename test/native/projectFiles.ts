import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { DOMParser, onWarningStopParsing, type Element } from '@xmldom/xmldom';

/** Every path parameter in this file is relative to the repository root. */
export function resolveProjectPath(relativePath: string): string {
  return path.resolve(__dirname, '../..', relativePath);
}

export function readProjectFile(filePath: string): string {
  return readFileSync(resolveProjectPath(filePath), 'utf8');
}

/** Returns the paths under `directory`, at any depth, that match `pattern`. */
export function findProjectPaths(directory: string, pattern: RegExp): string[] {
  return readdirSync(resolveProjectPath(directory), {
    recursive: true,
    encoding: 'utf8',
  })
    .map(entry => path.posix.join(directory, ...entry.split(path.sep)))
    .filter(entryPath => pattern.test(entryPath));
}

export function findMissingPaths(relativePaths: string[]): string[] {
  return relativePaths.filter(
    relativePath => !existsSync(resolveProjectPath(relativePath)),
  );
}

/** Returns the `tagName` elements of an XML file. Throws if it is malformed. */
export function readXmlElements(filePath: string, tagName = '*'): Element[] {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  const xml = parser.parseFromString(readProjectFile(filePath), 'text/xml');
  return Array.from(xml.getElementsByTagName(tagName));
}
