import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { serveOnLoopback } from '../../dev/node/loopbackServer';
import { modelSettingsFor } from '../../dev/node/modelProtocol';
import { startEmulators } from '../../dev/scripts/emulators';

/** Runs these tests on the emulators, with the real model adapters pointed at a port where each file plays the models. */
async function main() {
  const reserved = await serveOnLoopback(() => new Response());
  const emulators = await startEmulators({ ...modelSettingsFor(reserved.url), PARALLEL_PARTS: '2' }).finally(
    reserved.close,
  );

  const jest = spawn(
    process.execPath,
    [require.resolve('jest/bin/jest'), '-i', '-c', 'test/server/jest.config.js', ...process.argv.slice(2)],
    {
      stdio: 'inherit',
      env: { ...process.env, MODEL_PORT: new URL(reserved.url).port },
    },
  );
  const [exitCode] = await once(jest, 'exit').finally(emulators.stop);
  process.exitCode = exitCode ?? 1;
}

void main();
