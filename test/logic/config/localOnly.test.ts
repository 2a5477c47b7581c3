import { execFileSync } from 'node:child_process';
import app from '../../../app.json';
import withLocalOnly from '../../../plugins/withLocalOnly';

const applyMod = async (name, modResults) =>
  (await withLocalOnly({ name: 'Sundayleaf' }).mods.ios[name]({ modResults, modRequest: {} })).modResults;

test('Android’s cloud backup is off', () => {
  expect(app.expo.android.allowBackup).toBe(false);
});

test('Expo’s own AppDelegate gets the iCloud exclusion once, however often it is built', async () => {
  const template = 'node_modules/expo/template.tgz';
  const contents = execFileSync('tar', ['-xzOf', template, 'package/ios/HelloWorld/AppDelegate.swift'], {
    encoding: 'utf8',
  });

  const once = await applyMod('appDelegate', { contents });

  expect(once.contents).toMatch(
    /didFinishLaunchingWithOptions[^]+isExcludedFromBackup = true[^]+return super/,
  );
  expect(await applyMod('appDelegate', { ...once })).toEqual(once);
});

test('the push entitlement is dropped, after the plugin that adds it has run', async () => {
  expect(app.expo.plugins[0]).toBe('./plugins/withLocalOnly');
  expect(await applyMod('entitlements', { 'aps-environment': 'development' })).toEqual({});
});
