import { execFileSync, spawn } from 'node:child_process';
import { mkdirSync, openSync, readFileSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';
import { attempt, once } from 'es-toolkit';
import { EMULATORS, FUNCTIONS_URL, HUB_URL, PROJECT_ID } from '../addresses';
import { NO_METADATA_SERVER } from '../emulatorAdmin';

export const EMULATOR_LOG = '.cache/emulators.log';

const START = `firebase emulators:start --config firebase.dev.json --project ${PROJECT_ID} --only auth,firestore,functions`;

/** Stops the CLI when its input closes, which happens even if this process is killed outright. */
const UNTIL_INPUT_CLOSES = 'exec 3<&0; (read -r _ <&3; kill $$) &';

const CLI_ENVIRONMENT = {
  ...NO_METADATA_SERVER,
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  // The CLI asks npm for newer versions, which takes over a minute where there is no network.
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
  // It also fetches its news from a subdomain of this address, which we use for nothing else.
  FIREBASE_REALTIME_URL: `http://localhost:${EMULATORS.hub.port}`,
};

const SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

/** How long the CLI has to stop by itself. */
const PATIENCE_MS = 10_000;

export interface Emulators {
  /** Resolves once nothing of theirs is running. */
  stop(): Promise<void>;
}

/** Each call refuses a stranger once its code has loaded, which also leaves it warm. */
async function expectAnswer(call: string): Promise<void> {
  const { status } = await fetch(`${FUNCTIONS_URL}/${call}`, { method: 'POST' });
  if (status !== 401) throw new Error(`${call} answered ${status}`);
}

/**
 * Builds the dev functions and starts the Auth, Firestore and Functions emulators, with `settings` added to the
 * functions' environment. Ctrl-C stops them, and this process then ends when it has nothing else to do.
 */
export async function startEmulators(settings: Record<string, string> = {}): Promise<Emulators> {
  execFileSync('npm', ['run', 'build', '-w', 'dev/functions']);
  mkdirSync('.cache', { recursive: true });

  const output = openSync(EMULATOR_LOG, 'w');
  const cli = spawn('sh', ['-c', `${UNTIL_INPUT_CLOSES} exec ${START} </dev/null`], {
    env: { ...process.env, ...settings, ...CLI_ENVIRONMENT },
    // In a process group of its own, the CLI gets one signal. A second would make it leave Java running.
    detached: true,
    stdio: ['pipe', output, output],
  });

  let hasExited = false;
  const exit = new Promise((resolve) => cli.once('exit', resolve).once('error', resolve)).finally(
    () => (hasExited = true),
  );
  const processes = cli.pid ? [-cli.pid] : [];
  const killAll = (): void => processes.forEach((pid) => attempt(() => process.kill(pid, 'SIGKILL')));

  const stop = once(async (): Promise<void> => {
    cli.stdin?.destroy();
    await Promise.race([exit, setTimeout(PATIENCE_MS, null, { ref: false })]);
    killAll();
    await exit;
    process.off('exit', killAll);
    for (const signal of SIGNALS) process.off(signal, stop);
  });
  process.on('exit', killAll);
  for (const signal of SIGNALS) process.on(signal, stop);

  const log = (): string => readFileSync(EMULATOR_LOG, 'utf8');
  try {
    do await setTimeout(200);
    while (!hasExited && !log().includes('All emulators ready'));
    if (hasExited) throw await exit;
    const running = await (await fetch(`${HUB_URL}/emulators`)).json();
    processes.push(running.firestore.pid);
    await Promise.all(['uploadAudio', 'startJob', 'getJob'].map(expectAnswer));
    return { stop };
  } catch (cause) {
    await stop();
    throw new Error(`The Firebase emulators did not start.\n${log()}`, { cause });
  }
}
