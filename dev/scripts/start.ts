import { setTimeout } from 'node:timers/promises';
import which from 'which';
import { APP_PORT, APP_URL } from '../addresses';
import { createSampleAccount } from '../sampleAccount';
import { EMULATOR_LOG, startEmulators } from './emulators';
import { startExpo } from './expo';

const NEEDED_FOR_AI = { firebase: 'the Firebase CLI', java: 'Java' };

const isMissing = (command: string): boolean => !which.sync(command, { nothrow: true });

/** Gives what to tell the developer: how to sign in, or why AI is off. */
async function startServer(): Promise<string[]> {
  const notes = isMissing('ffmpeg') ? ['Missing: ffmpeg. AI cannot process audio without it.'] : [];
  const missing = Object.entries(NEEDED_FOR_AI).flatMap(([command, name]) =>
    isMissing(command) ? name : [],
  );
  if (missing.length > 0)
    return [`Missing: ${missing.join(' and ')}. Everything works but sign-in and AI.`, ...notes];

  console.log('Starting the Firebase emulators…');
  await startEmulators();
  const { email, password } = await createSampleAccount();
  return [`Sample account: ${email}, password ${password}`, `Server log: ${EMULATOR_LOG}`, ...notes];
}

async function start(): Promise<void> {
  const expo = startExpo('dev', '--localhost', '--port', String(APP_PORT));
  let running = true;
  expo.stdout?.pipe(process.stdout);
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => expo.kill());
  expo.once('exit', (code) => {
    running = false;
    process.exitCode = code ?? 0;
    // The emulators stop on this signal, even while they are starting.
    process.kill(process.pid, 'SIGTERM');
  });

  const notes = await startServer().catch((error: Error) => [
    error.message,
    'Everything works but sign-in and AI.',
  ]);
  while (running && !(await fetch(APP_URL).catch(() => null))) await setTimeout(200);
  if (running)
    console.log(['', `Sundayleaf is at ${APP_URL}`, ...notes, 'Ctrl-C stops it all.', ''].join('\n'));
}

void start();
