import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import { LANGUAGE_CODES } from '../apps/mobile/src/constants/languages';
import { REPOSITORY_DIRECTORY } from './serverEnvironment';

const APP_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'apps/mobile');
const ANDROID_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

const EXPECTED_ANDROID_PERMISSIONS = new Set([
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
  'com.android.vending.BILLING',
]);

const DEVELOPMENT_SOURCE_PATTERN = /(^|\/)(dev|test|e2e|benchmarks)\/|\.test\.tsx?$/;

interface ExpoAutolinkingResult {
  modules: { packageName: string; projects?: { sourceDir: string }[] }[];
}

interface ReactNativeAutolinkingResult {
  dependencies: Record<string, { platforms: { android?: { sourceDir: string } } }>;
}

function runCommand(command: string, args: string[], cwd = APP_DIRECTORY): string {
  return execFileSync(command, args, { cwd, encoding: 'utf8', stdio: 'pipe' });
}

function runAutolinking<Result>(command: string, platform: string): Result {
  const args = [command, '--platform', platform, '--json'];
  return JSON.parse(runCommand('expo-modules-autolinking', args));
}

/** Lists the manifests of the autolinked npm packages. Maven dependencies are not included. */
function listLibraryManifestPaths(): string[] {
  const { modules } = runAutolinking<ExpoAutolinkingResult>('resolve', 'android');
  const { dependencies } = runAutolinking<ReactNativeAutolinkingResult>(
    'react-native-config',
    'android',
  );
  return [
    ...modules.flatMap(({ projects }) => projects ?? []),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android ?? []),
  ]
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => fs.existsSync(manifestPath));
}

/** Applies the `tools:node="remove"` rule of Android's manifest merger. */
async function readMergedPermissions(manifestPaths: string[]): Promise<Set<string>> {
  const manifests = await Promise.all(
    manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync),
  );
  const elements = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const permissions = new Set(elements.map((element) => element.$['android:name']));
  for (const { $: attributes } of elements) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
  }
  return permissions;
}

function listBundledProjectSources(platform: string): string[] {
  const bundleDirectory = path.join(APP_DIRECTORY, 'dist/_expo/static/js', platform);
  assert(fs.existsSync(bundleDirectory), `${bundleDirectory} is missing. Run "npm run export".`);
  return fs
    .readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => fs.readFileSync(path.join(bundleDirectory, fileName), 'utf8'))
    .flatMap((sourceMapJson): string[] => JSON.parse(sourceMapJson).sources)
    .filter((source) => !source.includes('node_modules/'));
}

describe('autolinking', () => {
  for (const platform of ['apple', 'android']) {
    test(`resolves StoreBillingModule for ${platform}`, () => {
      const { modules } = runAutolinking<ExpoAutolinkingResult>('resolve', platform);
      const billingModules = modules.filter(({ packageName }) => packageName === 'store-billing');
      assert.match(JSON.stringify(billingModules), /StoreBillingModule/);
    });
  }
});

describe('release configuration', () => {
  for (const apiUrl of ['', 'http://api.example.com']) {
    test(`rejects EXPO_PUBLIC_API_URL="${apiUrl}"`, () => {
      const { status, stderr } = spawnSync('expo', ['config'], {
        cwd: APP_DIRECTORY,
        encoding: 'utf8',
        env: { ...process.env, EAS_BUILD_PROFILE: 'production', EXPO_PUBLIC_API_URL: apiUrl },
      });
      assert.notEqual(status, 0);
      assert.match(stderr, /EXPO_PUBLIC_API_URL must be an https URL/);
    });
  }
});

describe('expo prebuild, in a temporary copy of the app', () => {
  const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'wardspeak-prebuild-'));
  const projectDirectory = path.join(temporaryDirectory, 'apps/mobile');
  const sourcePaths = runCommand('git', ['ls-files', '--cached', '--others', '--exclude-standard'])
    .split('\n')
    .filter((filePath) => filePath !== '' && fs.existsSync(path.join(APP_DIRECTORY, filePath)));
  const contentsByPath = new Map<string, Buffer>();

  function readProjectFile(filePath: string): string {
    return fs.readFileSync(path.join(projectDirectory, filePath), 'utf8');
  }

  before(() => {
    for (const filePath of sourcePaths) {
      const copyPath = path.join(projectDirectory, filePath);
      fs.cpSync(path.join(APP_DIRECTORY, filePath), copyPath);
      contentsByPath.set(copyPath, fs.readFileSync(copyPath));
    }
    for (const modulesPath of ['node_modules', 'apps/mobile/node_modules']) {
      const targetPath = path.join(REPOSITORY_DIRECTORY, modulesPath);
      if (!fs.existsSync(targetPath)) continue;
      fs.symlinkSync(targetPath, path.join(temporaryDirectory, modulesPath));
    }
    runCommand('expo', ['prebuild', '--no-install'], projectDirectory);
  });

  after(() => fs.rmSync(temporaryDirectory, { recursive: true }));

  test('modifies no source file', () => {
    for (const [filePath, contents] of contentsByPath) {
      assert(contents.equals(fs.readFileSync(filePath)), `expo prebuild modified ${filePath}.`);
    }
  });

  test('creates only files that Git ignores', () => {
    fs.cpSync(
      path.join(REPOSITORY_DIRECTORY, '.gitignore'),
      path.join(temporaryDirectory, '.gitignore'),
    );
    const args = ['--work-tree', temporaryDirectory, 'ls-files', '--others', '--exclude-standard'];
    const createdPaths = runCommand('git', args)
      .split('\n')
      .filter((filePath) => filePath !== '' && !filePath.endsWith('node_modules'))
      .filter((filePath) => !contentsByPath.has(path.join(temporaryDirectory, filePath)));
    assert.deepEqual(createdPaths, []);
  });

  test('declares only the Android permissions in use', async () => {
    const permissions = await readMergedPermissions([
      path.join(projectDirectory, ANDROID_MANIFEST_PATH),
      ...listLibraryManifestPaths(),
    ]);
    assert.deepEqual(permissions, EXPECTED_ANDROID_PERMISSIONS);
  });

  test('declares no iOS entitlement', () => {
    const entitlements = plist.parse(readProjectFile('ios/Wardspeak/Wardspeak.entitlements'));
    assert.deepEqual(Object.keys(entitlements), []);
  });

  test('declares no iOS permission or background mode for release builds', () => {
    const permissionKeys = Object.keys(
      plist.parse(readProjectFile('ios/Wardspeak/Info.plist')),
    ).filter((key) => /UsageDescription$|^UIBackgroundModes$/.test(key));
    // A build phase of expo-dev-launcher removes this key from release builds.
    assert.deepEqual(permissionKeys, ['NSLocalNetworkUsageDescription']);
  });

  test('declares every interface language', () => {
    const infoPlist = plist.parse(readProjectFile('ios/Wardspeak/Info.plist'));
    const localesXml = readProjectFile('android/app/src/main/res/xml/locales_config.xml');
    assert.deepEqual(infoPlist.CFBundleLocalizations, LANGUAGE_CODES);
    assert.deepEqual(localesXml.match(/(?<=android:name=")\w+/g), LANGUAGE_CODES);
  });

  test('disables native right-to-left layout', () => {
    const infoPlist = plist.parse(readProjectFile('ios/Wardspeak/Info.plist'));
    const stringsXml = readProjectFile('android/app/src/main/res/values/strings.xml');
    assert.equal(infoPlist.ExpoLocalization_supportsRTL, false);
    assert.match(stringsXml, /"ExpoLocalization_supportsRTL"[^>]*>false</);
  });

  test('includes AsyncStorage in iOS backups', () => {
    const infoPlist = plist.parse(readProjectFile('ios/Wardspeak/Info.plist'));
    assert.equal(infoPlist.RCTAsyncStorageExcludeFromBackup, false);
  });

  for (const attribute of ['fullBackupContent', 'dataExtractionRules']) {
    test(`excludes downloaded files from Android backups through ${attribute}`, () => {
      const pattern = new RegExp(`android:${attribute}="@(xml/\\w+)"`);
      const resourceName = pattern.exec(readProjectFile(ANDROID_MANIFEST_PATH))?.[1];
      const rulesXml = readProjectFile(`android/app/src/main/res/${resourceName}.xml`);
      assert.match(rulesXml, /<exclude domain="file" path="\."\/>/);
    });
  }

  test('keeps the Android activity when the font scale changes', () => {
    assert.match(readProjectFile(ANDROID_MANIFEST_PATH), /configChanges="[\w|]+\|fontScale"/);
  });

  test('raises the size limit of AsyncStorage on Android', () => {
    assert.match(readProjectFile('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=64$/m);
  });
});

describe('production bundles', () => {
  for (const platform of ['ios', 'android']) {
    test(`${platform} contains store billing and no development source`, () => {
      const sources = listBundledProjectSources(platform);
      assert(
        sources.some((source) => source.endsWith('src/services/storeBilling.ts')),
        `The ${platform} source map does not list src/services/storeBilling.ts.`,
      );
      const developmentSources = sources.filter((source) =>
        DEVELOPMENT_SOURCE_PATTERN.test(source),
      );
      assert.deepEqual(developmentSources, []);
    });
  }
});
