import AsyncStorage from '@react-native-async-storage/async-storage';
import { getApps } from 'firebase/app';
import { throwInPlainWords } from '../../app/adapters/firebase/authErrors';
import { cloudFromEnvironment } from '../../app/adapters/firebase/cloud';
import { createNetwork } from '../../app/adapters/network';
import { fakeNetwork } from '../support/fakes/network';

const mockSystem = { state: {}, listeners: new Set() };

jest.mock('expo-network', () => ({
  ...jest.requireActual('expo-network'),
  getNetworkStateAsync: async () => mockSystem.state,
  addNetworkStateListener(listener) {
    mockSystem.listeners.add(listener);
    return { remove: () => mockSystem.listeners.delete(listener) };
  },
}));

const SYSTEM_STATES = {
  // Wi-Fi that still waits at a church's sign-in page.
  none: { type: 'WIFI', isConnected: true, isInternetReachable: false },
  wifi: { type: 'WIFI', isConnected: true, isInternetReachable: true },
  other: { type: 'CELLULAR', isConnected: true, isInternetReachable: true },
};

const phoneNetwork = () => ({
  ...createNetwork(),
  set(connection) {
    mockSystem.state = SYSTEM_STATES[connection];
    mockSystem.listeners.forEach((listener) => listener(mockSystem.state));
  },
});

test.each([
  ['the phone’s network', phoneNetwork],
  ['its stand-in', fakeNetwork],
])('%s tells each change once, until the listener leaves', async (_, create) => {
  const network = create();
  const heard = [];
  const leave = network.onChange((connection) => heard.push(connection));
  for (const connection of ['none', 'other', 'other', 'wifi']) {
    network.set(connection);
    expect(await network.current()).toBe(connection);
  }
  leave();
  network.set('none');
  expect(heard).toEqual(['none', 'other', 'wifi']);
});

test('Firebase needs its settings, starts at first use on the phone’s storage, and sends nothing signed out', async () => {
  const fetched = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('No request is expected.'));
  Object.assign(process.env, {
    EXPO_PUBLIC_FIREBASE_API_KEY: '',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-test',
  });
  expect(cloudFromEnvironment()).toBeNull();

  Object.assign(process.env, { EXPO_PUBLIC_FIREBASE_API_KEY: 'key' });
  const cloud = cloudFromEnvironment();
  expect(getApps()).toEqual([]);

  await expect(cloud.ai.getJob('ruth', 'some-job-id')).rejects.toThrow('Sign in to continue');
  await expect(cloud.ai.deleteJob('ruth', 'some-job-id')).rejects.toThrow('Sign in to continue');
  await cloud.auth.signOut();
  expect(AsyncStorage.getItem).toHaveBeenCalledWith(expect.stringContaining('firebase:authUser'));
  expect(fetched).not.toHaveBeenCalled();
});

test.each([
  ['auth/invalid-credential', /don’t match/],
  ['auth/too-many-requests', /Wait a few minutes/],
  ['auth/user-disabled', /switched off/],
  ['auth/something-new', /^The account service had a problem/],
])('%s is told in plain words', (code, words) => {
  expect(() => throwInPlainWords(Object.assign(new Error(`Firebase: Error (${code}).`), { code }))).toThrow(
    words,
  );
});
