import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Returns a new directory that is deleted after the calling file's tests. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'whistlemark-'));
  afterAll(() => rmSync(directory, { recursive: true }));
  return directory;
}
