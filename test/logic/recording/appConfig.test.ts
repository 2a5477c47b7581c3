import { execFileSync } from 'node:child_process';

let infoPlist;
let manifest;

// What the config plugins would write into the native projects.
beforeAll(() => {
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const output = execFileSync(process.execPath, command, {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const { ios, android } = JSON.parse(output)._internal.modResults;
  infoPlist = ios.infoPlist;
  manifest = android.manifest.manifest;
}, 120_000);

test('iOS may record and play with the screen locked, and says why it wants the microphone', () => {
  expect(infoPlist.UIBackgroundModes).toContain('audio');
  expect(infoPlist.NSMicrophoneUsageDescription).toMatch(
    /^Sundayleaf uses the microphone to record a sermon/,
  );
});

test('Android has the permissions and services to record and play with the screen locked', () => {
  const permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(permissions).toEqual(
    expect.arrayContaining([
      'RECORD_AUDIO',
      'POST_NOTIFICATIONS',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MICROPHONE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    ]),
  );
  const serviceTypes = manifest.application[0].service.map(({ $ }) => $['android:foregroundServiceType']);
  expect(serviceTypes).toEqual(expect.arrayContaining(['microphone', 'mediaPlayback']));
});
