import { render, screen } from '@testing-library/react-native';
import { OpenedApp } from '../../app/root';
import { createQueryClient } from '../../app/store/queries';
import { afterTest } from './ports';
import { launchServices } from './services';

/** Mounts the whole app at Home. */
export async function renderApp(launched?) {
  const services = launched ?? (await launchServices());
  const queryClient = createQueryClient(services.library);
  // Otherwise its clean-up timers would keep Jest waiting.
  queryClient.setQueryDefaults([], { gcTime: Infinity });
  const { unmount } = render(<OpenedApp services={services} queryClient={queryClient} />);
  afterTest(unmount);
  await screen.findByText('Sundayleaf');
  return services;
}
