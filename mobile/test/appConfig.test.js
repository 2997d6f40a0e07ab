// What Expo's config plugins would write into the native projects. No native build is made here.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { test } from 'node:test';

const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
const { ios, android } = JSON.parse(
  execFileSync(process.execPath, [expo, 'config', '--type', 'introspect', '--json'], {
    cwd: new URL('..', import.meta.url),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  }),
)._internal.modResults;

test('iOS asks only for the camera, photos and NFC, each with a reason of our own', () => {
  const reasons = Object.entries(ios.infoPlist).filter(
    // The development launcher removes its own entry from release builds.
    ([key, reason]) => key.endsWith('UsageDescription') && !reason.startsWith('Expo Dev Launcher'),
  );
  assert.deepEqual(reasons.map(([key]) => key).sort(), [
    'NFCReaderUsageDescription',
    'NSCameraUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  for (const [, reason] of reasons) assert.match(reason, /machine/);
});

test('Android asks only for the camera, photos and NFC, beside the network and vibration', () => {
  const entries = android.manifest.manifest['uses-permission'].map((entry) => entry.$);
  const namesOf = (list) => list.map((entry) => entry['android:name'].split('.').at(-1)).sort();
  const removed = entries.filter((entry) => entry['tools:node'] === 'remove');
  assert.deepEqual(namesOf(entries.filter((entry) => !removed.includes(entry))), [
    'CAMERA',
    'INTERNET',
    'NFC',
    'READ_EXTERNAL_STORAGE',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  assert.ok(namesOf(removed).includes('RECORD_AUDIO'));
});

test("Android's store has room for a long queue", () => {
  assert.equal(android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB').value, '200');
});
