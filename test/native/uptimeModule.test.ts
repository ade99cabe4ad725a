import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createTemporaryDirectory } from '@test/createTemporaryDirectory';
import { codegenConfig } from '../../package.json';
import {
  findProjectPaths,
  readProjectFile,
  resolveProjectPath,
} from './projectFiles';
import { listBuildPhasePaths } from './xcodeProject';

const REACT_NATIVE = 'node_modules/react-native';
const REACT_ANDROID_SOURCES = `${REACT_NATIVE}/ReactAndroid/src/main/java`;

const outputDirectory = createTemporaryDirectory();

function runCodegenScript(scriptPath, options, operands = []) {
  const flags = Object.entries(options).map(
    ([name, value]) => `--${name}=${value}`,
  );
  execFileSync(process.execPath, [scriptPath, ...flags, ...operands], {
    cwd: resolveProjectPath('.'),
    // Codegen does not delete the directories that it creates in TMPDIR.
    env: { ...process.env, TMPDIR: outputDirectory },
  });
}

function readGeneratedFile(filePath) {
  return readFileSync(path.join(outputDirectory, filePath), 'utf8');
}

/** Returns the first capture group of each match of `pattern`. */
function listCaptures(text, pattern) {
  return Array.from(text.matchAll(pattern), match => match[1]);
}

describe('on ios', () => {
  const [[moduleName, className]] = Object.entries(
    codegenConfig.ios.modulesProvider,
  );
  const headerPath = `ios/${moduleName}/${className}.h`;
  const sourcePath = `ios/${moduleName}/${className}.mm`;
  let specHeader;
  let moduleProviders;

  // Runs the script that `pod install` runs.
  beforeAll(() => {
    runCodegenScript(`${REACT_NATIVE}/scripts/generate-codegen-artifacts.js`, {
      path: resolveProjectPath('.'),
      targetPlatform: 'ios',
      outputPath: outputDirectory,
    });
    const directory = 'build/generated/ios/ReactCodegen';
    const { name } = codegenConfig;
    specHeader = readGeneratedFile(`${directory}/${name}/${name}.h`);
    moduleProviders = readGeneratedFile(`${directory}/RCTModuleProviders.mm`);
  });

  test('the class adopts the generated protocol', () => {
    const [protocolName] = listCaptures(specHeader, /@protocol (\w+)/g);
    const header = readProjectFile(headerPath);
    expect(header).toContain(
      `#import <${codegenConfig.name}/${codegenConfig.name}.h>`,
    );
    expect(header).toContain(
      `@interface ${className} : NSObject <${protocolName}>`,
    );
  });

  test('the class implements the generated method', () => {
    const [protocol] = specHeader.match(/@protocol.*?@end/s);
    const signatures = listCaptures(protocol, /^(- .*);$/gm);
    const source = readProjectFile(sourcePath);
    expect(signatures).toHaveLength(1);
    expect(source).toContain(`#import "${className}.h"`);
    expect(source).toContain(`@implementation ${className}\n`);
    expect(source).toContain(`${signatures[0]}\n{`);
  });

  test('getTurboModule returns the generated JSI class', () => {
    const [jsiClassName] = listCaptures(specHeader, /class JSI_EXPORT (\w+)/g);
    expect(readProjectFile(sourcePath)).toContain(
      `return std::make_shared<facebook::react::${jsiClassName}>(params);`,
    );
  });

  test('the class is provided under the name that JavaScript requests', () => {
    expect(specHeader).toContain(`class for module '${moduleName}'`);
    expect(moduleProviders).toContain(`@"${moduleName}": @"${className}"`);
    expect(readProjectFile(sourcePath)).toContain(
      `+ (NSString *)moduleName\n{\n  return @"${moduleName}";`,
    );
  });

  test('the target compiles the class', () => {
    expect(listBuildPhasePaths('PBXSourcesBuildPhase')).toContain(sourcePath);
  });

  test('the uptime includes time asleep', () => {
    expect(readProjectFile(sourcePath)).toContain(
      'clock_gettime_nsec_np(CLOCK_MONOTONIC_RAW) / NSEC_PER_MSEC',
    );
  });
});

describe('on android', () => {
  const { javaPackageName } = codegenConfig.android;
  const packageDirectory = `java/${javaPackageName.replaceAll('.', '/')}`;
  const sourceDirectory = `android/app/src/main/${packageDirectory}`;
  const modulePath = `${sourceDirectory}/NativeUptimeModule.kt`;
  const packagePath = `${sourceDirectory}/NativeUptimePackage.kt`;
  let specClass;

  // Runs the two scripts that React Native's Gradle plugin runs.
  beforeAll(() => {
    const schemaPath = path.join(outputDirectory, 'schema.json');
    runCodegenScript(
      'node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
      { platform: 'android' },
      [schemaPath, codegenConfig.jsSrcsDir],
    );
    runCodegenScript(`${REACT_NATIVE}/scripts/generate-specs-cli.js`, {
      platform: 'android',
      schemaPath,
      outputDir: outputDirectory,
      libraryName: codegenConfig.name,
      javaPackageName,
    });
    specClass = readGeneratedFile(`${packageDirectory}/NativeUptimeSpec.java`);
  });

  test('the module extends the generated class', () => {
    const [specClassName] = listCaptures(specClass, /abstract class (\w+)/g);
    expect(readProjectFile(modulePath)).toContain(
      `class NativeUptimeModule(reactContext: ReactApplicationContext) : ${specClassName}(reactContext)`,
    );
  });

  test('the module implements the generated synchronous method', () => {
    expect(listCaptures(specClass, /public abstract (.*);/g)).toEqual([
      'double getUptimeMs()',
    ]);
    expect(specClass).toContain('isBlockingSynchronousMethod = true');
    expect(readProjectFile(modulePath)).toContain(
      'override fun getUptimeMs(): Double',
    );
  });

  test('the module has the name that JavaScript requests', () => {
    const [moduleName] = listCaptures(specClass, /String NAME = "(\w+)"/g);
    expect(readProjectFile(modulePath)).toContain(
      `const val NAME = "${moduleName}"`,
    );
  });

  test.each([modulePath, packagePath])(
    '%s is in the generated package and imports public classes',
    filePath => {
      const source = readProjectFile(filePath);
      const importNames = listCaptures(source, /^import (com\.facebook.*)$/gm);
      expect(source).toContain(`package ${javaPackageName}\n`);
      expect(importNames).not.toEqual([]);
      importNames.forEach(importName => {
        const classPath = importName.replaceAll('.', '/');
        const [classFilePath] = findProjectPaths(
          REACT_ANDROID_SOURCES,
          new RegExp(`/${classPath}\\.(kt|java)$`),
        );
        expect(readProjectFile(classFilePath)).toMatch(
          new RegExp(`^public .* ${path.basename(classPath)}\\b`, 'm'),
        );
      });
    },
  );

  test("the package names each of ReactModuleInfo's parameters", () => {
    const moduleInfoClass = readProjectFile(
      `${REACT_ANDROID_SOURCES}/com/facebook/react/module/model/ReactModuleInfo.kt`,
    );
    const source = readProjectFile(packagePath);
    expect(listCaptures(source, /^ +(\w+) = .*,$/gm)).toEqual(
      listCaptures(moduleInfoClass, /public val (\w+):/g),
    );
    expect(source).toContain('isTurboModule = true');
  });

  test('the application registers the package', () => {
    const source = readProjectFile(`${sourceDirectory}/../MainApplication.kt`);
    expect(source).toContain(`import ${javaPackageName}.NativeUptimePackage\n`);
    expect(source).toContain('add(NativeUptimePackage())');
  });

  test('the uptime includes time asleep', () => {
    expect(readProjectFile(modulePath)).toContain(
      'SystemClock.elapsedRealtime()',
    );
  });
});
