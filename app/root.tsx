import { type QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { createStore, useStore } from 'zustand';
import { FailedState } from './components/states';
import { FONT_FILES } from './constants/type';
import { Shell } from './navigation/shell';
import type { Ports } from './ports';
import { createQueryClient } from './store/queries';
import { ServicesContext } from './store/services';
import { layout } from './styles';
import { THEMES } from './theme';
import { openServices, type Services } from './workflows/services';

interface Opened {
  services: Services;
  queryClient: QueryClient;
}

function CannotOpen({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  const theme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
  return (
    <ThemeProvider theme={theme}>
      <SafeAreaView style={[layout.fill, { backgroundColor: theme.palette.page }]}>
        <FailedState error={error} onRetry={resetErrorBoundary} />
      </SafeAreaView>
    </ThemeProvider>
  );
}

export function OpenedApp({ services, queryClient }: Opened): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ErrorBoundary FallbackComponent={CannotOpen}>
          <ServicesContext value={services}>
            <QueryClientProvider client={queryClient}>
              <Shell />
            </QueryClientProvider>
          </ServicesContext>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Without this, choosing Dark in a dim room would still bring up a white keyboard. */
function followTheme({ preferences: { store }, device }: Services): void {
  device.setSystemTheme(store.getState().theme);
  store.subscribe(({ theme }, before) => theme !== before.theme && device.setSystemTheme(theme));
}

/** The services live outside React: Android may drop the whole tree while a recording goes on. */
export function createRoot(ports: Ports): () => ReactElement | null {
  const start = createStore<Opened | { error: unknown } | null>(() => null);
  void preventAutoHideAsync();
  // The system's fonts will do if ours fail to load.
  const fonts = loadAsync(FONT_FILES).catch(console.warn);

  async function open(): Promise<void> {
    start.setState(null, true);
    try {
      const [services] = await Promise.all([openServices(ports), fonts]);
      followTheme(services);
      start.setState({ services, queryClient: createQueryClient(services.library) }, true);
      void services.launch();
    } catch (error) {
      console.warn(error);
      start.setState({ error }, true);
    }
  }
  void open();

  return function Root() {
    const outcome = useStore(start);
    useEffect(() => {
      if (outcome) hide();
    }, [outcome]);

    if (!outcome) return null;
    return 'error' in outcome ? (
      <CannotOpen error={outcome.error} resetErrorBoundary={open} />
    ) : (
      <OpenedApp {...outcome} />
    );
  };
}
