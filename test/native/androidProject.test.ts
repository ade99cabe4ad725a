import path from 'node:path';
import appConfig from '../../app.json';
import { version } from '../../package.json';
import {
  findMissingPaths,
  findProjectPaths,
  readProjectFile,
  readXmlElements,
} from './projectFiles';

const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const RELEASE_MANIFEST = 'android/app/src/release/AndroidManifest.xml';
const RESOURCES = 'android/app/src/main/res';
const SOURCES = 'android/app/src/main/java/com/whistlemark/app';

const xmlPaths = findProjectPaths('android/app/src', /\.xml$/);
const appBuildScript = readProjectFile('android/app/build.gradle');

function readAttributes(filePath, tagName, attributeName) {
  return readXmlElements(filePath, tagName).map(element =>
    element.getAttribute(attributeName),
  );
}

function readManifestAttribute(tagName, attributeName) {
  return readAttributes(MAIN_MANIFEST, tagName, `android:${attributeName}`)[0];
}

/** Returns each declared resource as `@type/name`. */
function listResources() {
  return findProjectPaths(RESOURCES, /\.(xml|png)$/).flatMap(filePath => {
    const [resourceType] = path.basename(path.dirname(filePath)).split('-');
    if (resourceType !== 'values') {
      return `@${resourceType}/${path.parse(filePath).name}`;
    }
    return readXmlElements(filePath)
      .filter(element => element.parentNode.nodeName === 'resources')
      .map(element => `@${element.tagName}/${element.getAttribute('name')}`);
  });
}

describe('references', () => {
  test.each(xmlPaths)('%s parses', filePath => {
    expect(() => readXmlElements(filePath)).not.toThrow();
  });

  test('every referenced resource is declared', () => {
    const references = xmlPaths
      .flatMap(filePath => readProjectFile(filePath).match(/@\w+\/\w+/g) ?? [])
      // AppCompat declares the abc_ resources.
      .filter(reference => !reference.includes('/abc_'));
    expect(references).toContain('@mipmap/ic_launcher');
    expect(listResources()).toEqual(expect.arrayContaining(references));
  });

  test('every class in the manifest has a source file', () => {
    const sourcePaths = ['application', 'activity']
      .map(tagName => readManifestAttribute(tagName, 'name').slice(1))
      .map(className => `${SOURCES}/${className}.kt`);
    expect(findMissingPaths(sourcePaths)).toEqual([]);
  });

  test('every path in the Gradle scripts exists', () => {
    const paths = ['settings.gradle', 'build.gradle', 'app/build.gradle']
      .map(fileName => readProjectFile(`android/${fileName}`))
      .flatMap(script => script.match(/\.\.\/[^"']+/g) ?? [])
      .map(relativePath => path.posix.join('android', relativePath));
    expect(paths).toContain('assets/fonts');
    expect(paths).toContain('node_modules/@notifee/react-native/android/libs');
    expect(findMissingPaths(paths)).toEqual([]);
  });

  test("app.notifee resolves only from the npm package's repository", () => {
    expect(readProjectFile('android/build.gradle')).toMatch(
      /allprojects {\s+repositories {\s+exclusiveContent {\s+forRepository {\s+maven {.*@notifee\/react-native\/android\/libs.*}\s+}\s+filter { includeGroup\("app\.notifee"\) }/,
    );
  });
});

describe('app settings', () => {
  test('sets the id, the display name and the root component', () => {
    const [appName] = readXmlElements(
      `${RESOURCES}/values/strings.xml`,
      'string',
    );
    expect(appBuildScript).toContain('applicationId "com.whistlemark.app"');
    expect(appName.textContent).toBe(appConfig.displayName);
    expect(readProjectFile(`${SOURCES}/MainActivity.kt`)).toContain(
      `getMainComponentName(): String = "${appConfig.name}"`,
    );
  });

  test("has package.json's version", () => {
    expect(appBuildScript).toContain(`versionName "${version}"`);
  });

  test('is portrait only', () => {
    expect(readManifestAttribute('activity', 'screenOrientation')).toBe(
      'portrait',
    );
  });

  test('has an adaptive icon with a monochrome layer', () => {
    const [, ...layers] = readXmlElements(
      `${RESOURCES}/mipmap-anydpi-v26/ic_launcher.xml`,
    ).map(element => element.tagName);
    expect(layers).toEqual(['background', 'foreground', 'monochrome']);
  });

  test.each([
    ['values', '#F9FAFB'],
    ['values-night', '#0F172A'],
  ])('%s sets the launch background to %s', (directory, expectedColor) => {
    const color = readXmlElements(
      `${RESOURCES}/${directory}/colors.xml`,
      'color',
    ).find(element => element.getAttribute('name') === 'window_background');
    expect(color.textContent).toBe(expectedColor);
  });

  test('does not sign a release with the debug key', () => {
    expect(appBuildScript.match(/signingConfigs\.\w+/g)).toEqual([
      'signingConfigs.debug',
      'signingConfigs.release',
    ]);
  });
});

describe('privacy', () => {
  test('declares only the permissions for alerts and Metro', () => {
    expect(
      readAttributes(MAIN_MANIFEST, 'uses-permission', 'android:name'),
    ).toEqual([
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
    ]);
  });

  test.each([
    '@react-native-clipboard/clipboard',
    '@sayem314/react-native-keep-awake',
  ])('%s merges nothing into the manifest', packageName => {
    const tagNames = readXmlElements(
      `node_modules/${packageName}/android/src/main/AndroidManifest.xml`,
    ).map(element => element.tagName);
    expect(tagNames).toEqual(['manifest']);
  });

  test('removes INTERNET from a release', () => {
    const removedNames = readXmlElements(RELEASE_MANIFEST, 'uses-permission')
      .filter(element => element.getAttribute('tools:node') === 'remove')
      .map(element => element.getAttribute('android:name'));
    expect(removedNames).toEqual(['android.permission.INTERNET']);
  });

  test('disables backup', () => {
    expect(readManifestAttribute('application', 'allowBackup')).toBe('false');
  });

  test.each(['cloud-backup', 'device-transfer'])(
    'excludes the database from %s',
    sectionName => {
      const rules = readManifestAttribute('application', 'dataExtractionRules');
      const exclusions = readXmlElements(
        `${RESOURCES}/${rules.slice(1)}.xml`,
        'exclude',
      )
        .filter(rule => rule.parentNode.nodeName === sectionName)
        .map(rule => [rule.getAttribute('domain'), rule.getAttribute('path')]);
      expect(exclusions).toContainEqual(['database', '.']);
    },
  );
});
