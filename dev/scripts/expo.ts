import { type ChildProcess, execFileSync, spawn } from 'node:child_process';

const CLI = require.resolve('expo/bin/cli');

/** Expo asks no server anything, and makes one bundle as it does for a phone, so the page works offline. */
const env = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_METRO_LAZY: '1',
  EXPO_NO_BUNDLE_SPLITTING: '1',
};

export function exportWithExpo(...options: string[]): void {
  execFileSync(process.execPath, [CLI, 'export', ...options], { env });
}

/** With no keyboard of its own, so that Ctrl-C reaches every process and not Expo alone. */
export const startExpo = (...options: string[]): ChildProcess =>
  spawn(process.execPath, [CLI, 'start', ...options], { env, stdio: ['ignore', 'pipe', 'inherit'] });
