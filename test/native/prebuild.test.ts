import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import { BUILD_TIMEOUT_MS, PROJECT_DIRECTORY, runNodeScript } from './runNodeScript';

const PREBUILD_INPUTS = [
  'app.config.ts',
  'package.json',
  'assets',
  'modules',
  'plugins',
  'src/config',
];
const SERVICE_NAME = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'formfold-prebuild-'));
const getOutputPath = (relativePath: string) => path.join(outputDirectory, relativePath);
const readOutput = (relativePath: string) => readFileSync(getOutputPath(relativePath), 'utf8');
const readPlist = (relativePath: string) => plist.parse(readOutput(`ios/${relativePath}`));

async function listLinkedPackages(platform: 'ios' | 'android') {
  const runAutolinking = async (command: string) =>
    JSON.parse(
      await runNodeScript(['expo/bin/autolinking', command, '--platform', platform, '--json'], {
        cwd: outputDirectory,
      }),
    );
  const { modules } = await runAutolinking('resolve');
  const { dependencies } = await runAutolinking('react-native-config');
  return [
    ...modules.map((module: { packageName: string }) => module.packageName),
    ...Object.keys(dependencies),
  ];
}

beforeAll(async () => {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_DIRECTORY, input), getOutputPath(input), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), getOutputPath('node_modules'));
  await runNodeScript(['expo/bin/cli', 'prebuild', '--no-install'], {
    cwd: outputDirectory,
    env: { EXPO_PUBLIC_API_URL: 'https://forms.example.com/' },
  });
}, BUILD_TIMEOUT_MS);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

it('leaves package.json unchanged', () => {
  expect(readOutput('package.json')).toBe(
    readFileSync(path.join(PROJECT_DIRECTORY, 'package.json'), 'utf8'),
  );
});

describe('iOS project', () => {
  it('has a widget extension that shares the app group', () => {
    expect(readOutput('ios/Formfold.xcodeproj/project.pbxproj')).toContain('app.formfold.widgets');
    expect(readOutput('ios/ExpoWidgetsTarget/index.swift')).toContain('WidgetLiveActivity()');
    expect(readPlist('ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements')).toEqual({
      'com.apple.security.application-groups': ['group.app.formfold'],
    });
  });

  it('is entitled to the app group and the server’s domain, and not to remote push', () => {
    expect(readPlist('Formfold/Formfold.entitlements')).toEqual({
      'com.apple.security.application-groups': ['group.app.formfold'],
      'com.apple.developer.associated-domains': [
        'applinks:forms.example.com',
        'webcredentials:forms.example.com',
      ],
    });
  });

  it('supports Live Activities and the background task', () => {
    expect(readPlist('Formfold/Info.plist')).toMatchObject({
      NSSupportsLiveActivities: true,
      UIBackgroundModes: ['processing'],
      BGTaskSchedulerPermittedIdentifiers: ['com.expo.modules.backgroundtask.processing'],
    });
  });

  it('asks only for photos, and for the local network that the dev launcher uses', () => {
    const usageDescriptions = Object.entries(readPlist('Formfold/Info.plist')).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(usageDescriptions)).toEqual({
      NSPhotoLibraryAddUsageDescription: expect.stringContaining('QR code'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('the photo that you choose'),
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    });
  });

  it('requires iOS 17.4, for the HTTPS sign-in callback', () => {
    expect(JSON.parse(readOutput('ios/Podfile.properties.json'))['ios.deploymentTarget']).toBe(
      '17.4',
    );
  });

  it('rotates on an iPad', () => {
    expect(readPlist('Formfold/Info.plist')['UISupportedInterfaceOrientations~ipad']).toHaveLength(
      4,
    );
  });

  it('allows plain HTTP only on the local network', () => {
    expect(readPlist('Formfold/Info.plist').NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  it('excludes the directory that expo-sqlite uses from backups', async () => {
    expect(await listLinkedPackages('ios')).toContain('backup-exclusion');
    expect(readOutput('node_modules/expo-sqlite/ios/SQLiteModule.swift')).toContain(
      'documentDirectory?.appendingPathComponent("SQLite")',
    );
  });

  it('links the widget library and not the Android service', async () => {
    const packageNames = await listLinkedPackages('ios');

    expect(packageNames).toEqual(expect.arrayContaining(['expo-widgets', '@expo/ui']));
    expect(packageNames).not.toContain('react-native-background-actions');
  });
});

describe('Android project', () => {
  const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
    AndroidConfig.Manifest;
  const readManifest = () =>
    readAndroidManifestAsync(getOutputPath('android/app/src/main/AndroidManifest.xml'));

  async function listPermissions(toolsNode: 'remove' | undefined) {
    const { manifest } = await readManifest();
    return manifest['uses-permission']
      ?.filter(({ $ }) => $['tools:node'] === toolsNode)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  }

  it('adds only the permissions that the app uses', async () => {
    expect(await listPermissions(undefined)).toEqual([
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_DATA_SYNC',
      'INTERNET',
      'POST_PROMOTED_NOTIFICATIONS',
      'VIBRATE',
      'WAKE_LOCK',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('removes the unused permissions that libraries declare', async () => {
    expect(await listPermissions('remove')).toEqual(
      expect.arrayContaining([
        'CAMERA',
        'READ_EXTERNAL_STORAGE',
        'READ_MEDIA_VISUAL_USER_SELECTED',
        'RECORD_AUDIO',
        'SYSTEM_ALERT_WINDOW',
      ]),
    );
  });

  it('declares the foreground service’s type', async () => {
    expect(getMainApplicationOrThrow(await readManifest()).service).toEqual([
      { $: { 'android:name': SERVICE_NAME, 'android:foregroundServiceType': 'dataSync' } },
    ]);
  });

  it('turns cloud backup off', async () => {
    expect(getMainApplicationOrThrow(await readManifest()).$['android:allowBackup']).toBe('false');
  });

  it('does not lock the orientation', async () => {
    expect(getMainActivityOrThrow(await readManifest()).$['android:screenOrientation']).toBe(
      'unspecified',
    );
  });

  it('verifies an app link for the sign-in path only', async () => {
    const intentFilters = getMainActivityOrThrow(await readManifest())['intent-filter'];

    expect(intentFilters?.filter(({ $ }) => $?.['android:autoVerify'] === 'true')).toMatchObject([
      {
        data: [
          {
            $: {
              'android:scheme': 'https',
              'android:host': 'forms.example.com',
              'android:path': '/app/sign-in',
            },
          },
        ],
      },
    ]);
  });

  it('has the notification icon', () => {
    expect(
      existsSync(getOutputPath('android/app/src/main/res/drawable-xxhdpi/notification_icon.png')),
    ).toBe(true);
  });

  it('links the service and the notification module, and not the widget library', async () => {
    const packageNames = await listLinkedPackages('android');

    expect(packageNames).toEqual(
      expect.arrayContaining(['react-native-background-actions', 'live-count-notification']),
    );
    expect(packageNames).not.toContain('expo-widgets');
  });

  it('uses the service library’s class name and notification id in the notification module', () => {
    const serviceSource = readOutput(
      `node_modules/react-native-background-actions/android/src/main/java/${SERVICE_NAME.replaceAll('.', '/')}.java`,
    );
    const moduleSource = readOutput(
      'modules/live-count-notification/android/src/main/java/app/formfold/livecount/PollingService.kt',
    );
    const notificationId = /SERVICE_NOTIFICATION_ID = (\d+)/.exec(serviceSource)?.[1];

    expect(moduleSource).toContain(`NOTIFICATION_ID = ${notificationId}\n`);
    expect(moduleSource).toContain(`"${SERVICE_NAME}"`);
  });
});
