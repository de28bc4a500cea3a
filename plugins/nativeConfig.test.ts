import { execFileSync } from 'node:child_process';
import path from 'node:path';

function introspectConfig(backendUrl) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: path.join(__dirname, '..'),
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_BACKEND_URL: backendUrl,
      },
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
  return JSON.parse(output)._internal.modResults;
}

const { ios, android } = introspectConfig('https://backend.example');

test('a backend URL without TLS is rejected', () => {
  expect(() => introspectConfig('http://backend.example')).toThrow('must be an https URL');
});

describe('iOS', () => {
  const { infoPlist, entitlements } = ios;

  test('the microphone prompt says that recordings stay on the device', () => {
    expect(infoPlist.NSMicrophoneUsageDescription).toContain('Recordings stay on this device');
  });

  test("the only other permission is the development client's local network", () => {
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(usageKeys.sort()).toEqual([
      'NSLocalNetworkUsageDescription',
      'NSMicrophoneUsageDescription',
    ]);
  });

  test('audio is the only background mode', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['audio']);
  });

  test('no entitlement is required', () => {
    expect(entitlements).toEqual({});
  });

  test('AsyncStorage is included in backups', () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });
});

describe('Android', () => {
  const { manifest } = android.manifest;
  const [application] = manifest.application;

  function listPermissions(mergeRule) {
    return manifest['uses-permission']
      .filter((permission) => permission.$['tools:node'] === mergeRule)
      .map((permission) => permission.$['android:name'].replace('android.permission.', ''))
      .sort();
  }

  test('only the required permissions are declared', () => {
    expect(listPermissions(undefined)).toEqual([
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      'VIBRATE',
    ]);
  });

  test("libraries' unused permissions are removed", () => {
    expect(listPermissions('remove')).toEqual([
      'ACCESS_WIFI_STATE',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('media playback is the only foreground service', () => {
    const serviceTypes = application.service.map(
      (service) => service.$['android:foregroundServiceType'],
    );
    expect(serviceTypes).toEqual(['mediaPlayback']);
  });

  test('backups are enabled and follow the exclusion rules', () => {
    expect(application.$).toMatchObject({
      'android:allowBackup': 'true',
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test("returning through the launcher leaves Google Play's payment sheet open", () => {
    expect(application.activity[0].$['android:launchMode']).toBe('singleTop');
  });

  test('the link scheme is kept, which Expo adds only to a singleTask activity', () => {
    const filterData = application.activity[0]['intent-filter'].flatMap(({ data }) => data ?? []);
    expect(filterData).toContainEqual({ $: { 'android:scheme': 'tingshuo' } });
  });

  test('the layout is never mirrored', () => {
    expect(application.$['android:supportsRtl']).toBe('false');
  });
});
