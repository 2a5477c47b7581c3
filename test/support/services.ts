import { openServices } from '../../app/workflows/services';
import { afterTest, testPorts } from './ports';

/** The whole app below its screens, launched. */
export async function launchServices(ports = testPorts()) {
  const services = await openServices(ports);
  afterTest(() => services.shutDown());
  await services.launch();
  return services;
}
