import { readFileSync } from 'node:fs';
import path from 'node:path';
import plist from 'plist';
import appConfig from '../../app.json';
import { version } from '../../package.json';
import {
  findMissingPaths,
  findProjectPaths,
  readProjectFile,
  readXmlElements,
  resolveProjectPath,
} from './projectFiles';
import {
  getFilePath,
  listBuildPhasePaths,
  listObjects,
  objectsById,
  removeQuotes,
  XCODE_PROJECT,
} from './xcodeProject';

const SOURCES = 'ios/Whistlemark';
const ASSETS = `${SOURCES}/Images.xcassets`;
const PRIVACY_MANIFEST = `${SOURCES}/PrivacyInfo.xcprivacy`;
const ICON_FONTS =
  'node_modules/@react-native-vector-icons/material-design-icons/fonts';

const [target] = listObjects('PBXNativeTarget');
const info = readPlist(`${SOURCES}/Info.plist`);
const appDelegate = readProjectFile(`${SOURCES}/AppDelegate.swift`);

function readPlist(filePath) {
  return plist.parse(readProjectFile(filePath));
}

function getBuildSettings(configurationName) {
  return objectsById[target.buildConfigurationList].buildConfigurations
    .map(({ value }) => objectsById[value])
    .find(({ name }) => name === configurationName).buildSettings;
}

describe('references', () => {
  test.each(findProjectPaths(SOURCES, /\.(plist|entitlements|xcprivacy)$/))(
    '%s parses',
    filePath => {
      expect(readXmlElements(filePath, 'plist')).toHaveLength(1);
      expect(readPlist(filePath)).not.toEqual({});
    },
  );

  test.each(['project.pbxproj', 'xcshareddata/xcschemes/Whistlemark.xcscheme'])(
    'every object id in %s is defined',
    fileName => {
      const ids = readProjectFile(`${XCODE_PROJECT}/${fileName}`).match(
        /\b[0-9A-F]{24}\b/g,
      );
      expect(ids.filter(id => !(id in objectsById))).toEqual([]);
    },
  );

  test('every file in the project exists', () => {
    const filePaths = listObjects('PBXFileReference')
      .filter(reference => removeQuotes(reference.sourceTree) === '<group>')
      .map(getFilePath)
      // `pod install` generates these.
      .filter(filePath => !filePath.includes('Target Support Files'));
    expect(filePaths).toContain(`${SOURCES}/AppDelegate.swift`);
    expect(findMissingPaths(filePaths)).toEqual([]);
  });

  test.each(findProjectPaths(ASSETS, /\.(appiconset|imageset)$/))(
    'every image in %s exists',
    directory => {
      const { images } = JSON.parse(
        readProjectFile(`${directory}/Contents.json`),
      );
      const imagePaths = images.map(image => `${directory}/${image.filename}`);
      expect(findMissingPaths(imagePaths)).toEqual([]);
    },
  );

  test('every font in UIAppFonts is copied by the target or by its pod', () => {
    const copiedFonts = [
      ...listBuildPhasePaths('PBXResourcesBuildPhase'),
      ...findProjectPaths(ICON_FONTS, /\.ttf$/),
    ]
      .filter(filePath => filePath.endsWith('.ttf'))
      .map(filePath => path.basename(filePath));
    expect(copiedFonts).toHaveLength(2);
    expect(info.UIAppFonts).toEqual(copiedFonts);
  });

  test('the scene manifest names a compiled scene delegate', () => {
    const [{ UISceneDelegateClassName }] =
      info.UIApplicationSceneManifest.UISceneConfigurations
        .UIWindowSceneSessionRoleApplication;
    const [moduleName, className] = UISceneDelegateClassName.split('.');
    expect(moduleName).toBe('$(PRODUCT_MODULE_NAME)');
    expect(
      listBuildPhasePaths('PBXSourcesBuildPhase').map(readProjectFile).join(),
    ).toContain(`class ${className}: UIResponder, UIWindowSceneDelegate`);
  });
});

describe('app settings', () => {
  test.each(['Debug', 'Release'])(
    '%s sets the id and the time-sensitive entitlement',
    configurationName => {
      const buildSettings = getBuildSettings(configurationName);
      expect(removeQuotes(buildSettings.PRODUCT_BUNDLE_IDENTIFIER)).toBe(
        'com.whistlemark.app',
      );
      expect(readPlist(`ios/${buildSettings.INFOPLIST_FILE}`)).toEqual(info);
      expect(readPlist(`ios/${buildSettings.CODE_SIGN_ENTITLEMENTS}`)).toEqual({
        'com.apple.developer.usernotifications.time-sensitive': true,
      });
    },
  );

  test.each(['Debug', 'Release'])(
    "%s has package.json's version and Android's build number",
    configurationName => {
      const [, versionCode] = readProjectFile('android/app/build.gradle').match(
        /versionCode (\d+)/,
      );
      expect(getBuildSettings(configurationName)).toMatchObject({
        MARKETING_VERSION: version,
        CURRENT_PROJECT_VERSION: Number(versionCode),
      });
    },
  );

  test('sets the display name and the root component', () => {
    expect(info.CFBundleDisplayName).toBe(appConfig.displayName);
    expect(appDelegate).toContain(`withModuleName: "${appConfig.name}"`);
  });

  test('is portrait only', () => {
    expect(info.UISupportedInterfaceOrientations).toEqual([
      'UIInterfaceOrientationPortrait',
    ]);
  });

  test('has a 1024-pixel icon without an alpha channel', () => {
    const rgbColorType = 2;
    const png = readFileSync(
      resolveProjectPath(`${ASSETS}/AppIcon.appiconset/AppIcon.png`),
    );
    // The offsets are those of the PNG IHDR chunk.
    expect({
      width: png.readUInt32BE(16),
      height: png.readUInt32BE(20),
      colorType: png[25],
    }).toEqual({ width: 1024, height: 1024, colorType: rgbColorType });
  });

  test('has a launch screen in light and dark', () => {
    const { UIColorName, UIImageName } = info.UILaunchScreen;
    const { colors } = JSON.parse(
      readProjectFile(`${ASSETS}/${UIColorName}.colorset/Contents.json`),
    );
    const backgrounds = colors.map(({ appearances, color }) => {
      const { red, green, blue } = color.components;
      const hexColor = `#${red}${green}${blue}`.replaceAll('0x', '');
      return [appearances?.[0].value ?? 'light', hexColor];
    });
    expect(backgrounds).toEqual([
      ['light', '#F9FAFB'],
      ['dark', '#0F172A'],
    ]);
    expect(findMissingPaths([`${ASSETS}/${UIImageName}.imageset`])).toEqual([]);
  });
});

describe('privacy', () => {
  test('excludes the database directory from backup at launch', () => {
    expect(appDelegate).toContain('try excludeDatabaseDirectoryFromBackup()');
    expect(appDelegate).toContain('isExcludedFromBackup = true');
    // This key would move op-sqlite's base directory out of Library/.
    expect(info).not.toHaveProperty('OPSQLite_AppGroup');
  });

  test('requests no protected resource', () => {
    expect(
      Object.keys(info).filter(key => key.endsWith('UsageDescription')),
    ).toEqual([]);
  });

  test('bundles a privacy manifest with no tracking or collected data', () => {
    expect(listBuildPhasePaths('PBXResourcesBuildPhase')).toContain(
      PRIVACY_MANIFEST,
    );
    expect(readPlist(PRIVACY_MANIFEST)).toMatchObject({
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyTracking: false,
    });
  });

  test.each([
    ['DiskSpace', 'E174.1'],
    ['FileTimestamp', 'C617.1'],
    ['SystemBootTime', '35F9.1'],
    ['UserDefaults', 'CA92.1'],
  ])('declares the %s APIs with reason %s', (category, reason) => {
    expect(
      readPlist(PRIVACY_MANIFEST).NSPrivacyAccessedAPITypes,
    ).toContainEqual({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: [reason],
    });
  });
});
