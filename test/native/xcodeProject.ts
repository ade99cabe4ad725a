import path from 'node:path';
import xcode from 'xcode';
import { resolveProjectPath } from './projectFiles';

export const XCODE_PROJECT = 'ios/Whistlemark.xcodeproj';

const { objects } = xcode
  .project(resolveProjectPath(`${XCODE_PROJECT}/project.pbxproj`))
  .parseSync().hash.project;

export const objectsById = Object.assign({}, ...Object.values(objects));

export function removeQuotes(value: string): string {
  return value.replaceAll('"', '');
}

/** Returns the project's objects of the class `isa`. */
export function listObjects(isa: string) {
  return Object.values(objectsById).filter(object => object.isa === isa);
}

/** Returns a PBXFileReference's path, relative to the repository root. */
export function getFilePath(fileReference: { path: string }): string {
  return path.posix.join('ios', removeQuotes(fileReference.path));
}

export function listBuildPhasePaths(isa: string): string[] {
  return listObjects(isa)[0].files.map(({ value }) =>
    getFilePath(objectsById[objectsById[value].fileRef]),
  );
}
